import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card} from '@/components/layout';
import {Screen, useHeader} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import {useWords} from '@/i18n/useWords';
import {makeBackup, saveBackup} from '@/store/backup';
import {useAppDispatch} from '@/store/hooks';
import {OutlineCard} from './OutlineCard';
import {useScratch} from './useScratch';
import {Working} from './Working';

/** Makes the file as it opens, then lets the user choose where it goes. */
export function BackupScreen(): ReactElement {
  const {t, explain} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {result: made, problem, percent} = useScratch(makeBackup);
  const {run, busy, error} = useAttempt();
  const save = () =>
    run(async () => {
      if (made && (await dispatch(saveBackup(made))) === 'done') {
        toast({text: t('backup.saved')});
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }
    });
  useHeader(t('backup.title'));
  return (
    <Screen scroll>
      {problem ? (
        <Banner tone="danger" text={explain(problem)} />
      ) : (
        <>
          {made ? (
            <OutlineCard title={t('backup.ready')} {...made} />
          ) : (
            <Card>
              <Working label={t('backup.making')} percent={percent} />
            </Card>
          )}
          <Text tone="muted">{t('backup.advice')}</Text>
          {error && <Banner tone="danger" text={error} />}
          <Button
            icon="content-save-outline"
            title={t('backup.saveFile')}
            disabled={!made}
            busy={busy}
            onPress={save}
          />
        </>
      )}
    </Screen>
  );
}
