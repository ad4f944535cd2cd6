import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Pending} from '@/components/EmptyState';
import {Column, Row} from '@/components/layout';
import {ProgressBar} from '@/components/ProgressBar';
import {Screen, useHeader} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import {ReceiptView} from '@/components/viewers/ReceiptView';
import type {ReportRequest} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import type {Paper} from '@/services/reports/paper';
import {useServices} from '@/store/hooks';
import {useLayout} from '@/theme/styles';
import {SaveCsvButton} from '../journalExport/SaveCsvButton';
import {usePaper} from './usePaper';

function Ready({
  paper,
  saveCsv,
}: {
  paper: Paper;
  saveCsv: ReactNode;
}): ReactElement {
  const {t} = useWords();
  const toast = useToast();
  const {fileDialogs} = useServices().device;
  const phone = useLayout() === 'phone';
  // Apart, since a print dialog that never answers must not hold the PDF back.
  const printing = useAttempt();
  const handing = useAttempt();
  const save = async () => {
    if ((await fileDialogs.save(paper.file)) === 'done') {
      toast({text: t('books.pdfSaved')});
    }
  };
  return (
    <Screen
      footer={
        <View style={phone ? styles.stacked : styles.beside}>
          <Row grow={!phone}>
            <Button
              grow
              kind="outline"
              icon={phone ? undefined : 'printer'}
              title={t('books.print')}
              busy={printing.busy}
              onPress={() => printing.run(paper.print)}
            />
            <Button
              grow
              kind="outline"
              icon={phone ? undefined : 'share-variant'}
              title={t('books.sendPdf')}
              onPress={() => handing.run(() => fileDialogs.share(paper.file))}
            />
            <Button
              grow
              icon={phone ? undefined : 'file-pdf-box'}
              title={t('books.savePdf')}
              onPress={() => handing.run(save)}
            />
          </Row>
          {saveCsv}
        </View>
      }>
      {printing.error && <Banner tone="danger" text={printing.error} />}
      {handing.error && <Banner tone="danger" text={handing.error} />}
      <Column grow style={styles.sheet}>
        <ReceiptView
          uri={paper.uri}
          mime={paper.file.mime}
          label={paper.file.name}
        />
      </Column>
    </Screen>
  );
}

/** Share: the pages as they will come out, with Print and Save PDF. */
export function ReportPreviewScreen({
  route: {
    params: {request},
  },
}: StaticScreenProps<{request: ReportRequest}>): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const {paper, done, problem, retry} = usePaper(request);
  // It needs no PDF, so it is offered while that is being made too.
  const saveCsv = ['journalList', 'journalBook'].includes(request.kind) && (
    <SaveCsvButton period={request.period} />
  );
  useHeader(t('books.preview'));
  if (paper) {
    return <Ready paper={paper} saveCsv={saveCsv} />;
  }
  return (
    <Screen
      footer={
        saveCsv && (
          <Row grow justify="flex-end">
            {saveCsv}
          </Row>
        )
      }>
      {problem ? (
        <Pending problem={problem} retry={retry} />
      ) : (
        <Column grow gap={16} pad={32} style={styles.making}>
          <Text align="center">{t('books.making')}</Text>
          <ProgressBar done={done} label={t('books.making')} />
          <Button
            kind="outline"
            title={t('common.cancel')}
            onPress={navigation.goBack}
          />
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  beside: {flex: 1, flexDirection: 'row', gap: 8},
  stacked: {flex: 1, gap: 8},
  sheet: {width: '100%', maxWidth: 820, alignSelf: 'center'},
  making: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
