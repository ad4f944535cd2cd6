import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card, Column, Row} from '@/components/layout';
import {ProgressBar} from '@/components/ProgressBar';
import {Screen, useHeader} from '@/components/Screen';
import {Heading, Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useServices} from '@/store/hooks';
import {
  bringInOldSlips,
  readOldFile,
  type BroughtIn,
  type OldFile,
} from '@/store/oldBooksImport';
import {useJob} from '../useJob';
import {AccountMatches} from './AccountMatches';
import {BroughtInBanners, BroughtInCard} from './BroughtIn';
import {FileSummary, UnreadableEntries} from './FileSummary';
import {useAssignments} from './useAssignments';

export function OldBooksScreen(): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {device} = useServices();
  const {run, error} = useAttempt();
  const {running, start, cancel} = useJob();
  const [file, setFile] = useState<OldFile>();
  const [outcome, setOutcome] = useState<BroughtIn>();
  const settling = useAssignments(file?.entries.accounts);
  useHeader(t('oldBooks.title'));

  const choose = () =>
    run(async () => {
      const picked = await device.fileDialogs.pickFile();
      if (picked) {
        setFile(undefined);
        setOutcome(undefined);
        const label = t('oldBooks.reading', {name: picked.name});
        setFile(await start(label, job => dispatch(readOldFile(picked, job))));
      }
    });
  const bringIn = ({entries}: OldFile) =>
    run(async () => {
      setOutcome(
        await start(t('oldBooks.writing'), job =>
          dispatch(bringInOldSlips(entries, settling, job)),
        ),
      );
    });

  if (running) {
    return (
      <Screen scroll>
        <Card>
          <Text>{running.label}</Text>
          <ProgressBar {...running} />
          <Row justify="flex-end">
            <Button
              kind="outline"
              title={t('common.cancel')}
              onPress={cancel}
            />
          </Row>
        </Card>
      </Screen>
    );
  }

  const waiting = file && !outcome && file.entries.count > 0 ? file : undefined;
  const footer = (
    <Column grow>
      {error && <Banner tone="danger" text={error} />}
      <Row>
        <Button
          grow
          kind={waiting || outcome ? 'outline' : 'solid'}
          title={t(file ? 'oldBooks.chooseAnother' : 'oldBooks.choose')}
          onPress={choose}
        />
        {waiting && (
          <Button
            grow
            title={t('oldBooks.bringIn')}
            onPress={() => bringIn(waiting)}
          />
        )}
        {outcome && (
          <Button
            grow
            title={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        )}
      </Row>
    </Column>
  );
  return (
    <Screen scroll footer={footer}>
      {!file && (
        <Card>
          <Heading>{t('oldBooks.introTitle')}</Heading>
          <Text>{t('oldBooks.intro')}</Text>
          <Text tone="muted">{t('oldBooks.apart')}</Text>
        </Card>
      )}
      {outcome && <BroughtInBanners {...outcome} />}
      {file && !outcome && <FileSummary file={file} />}
      {waiting && <AccountMatches {...settling} />}
      {file && <UnreadableEntries problems={file.problems} />}
      {!waiting && (
        <BroughtInCard
          onRemoved={() => {
            setFile(undefined);
            setOutcome(undefined);
          }}
        />
      )}
    </Screen>
  );
}
