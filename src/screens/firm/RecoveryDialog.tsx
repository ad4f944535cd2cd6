import {useMemo, type ReactElement} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Column} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import {useReported} from '@/components/useAttempt';
import {grouped} from '@/domain/money';
import {questionsIn} from '@/domain/sending/questions';
import type {Recovery} from '@/domain/sending/recovery';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {dismissRecovery} from '@/store/sending/queue';
import {useReadable} from '@/store/sending/useReadable';
import {selectBooks} from '@/store/state';
import {recoverySections, type Section} from './recoverySections';

const renderLine = ({item}: {item: string}) => (
  <Text style={styles.line}>{item}</Text>
);

const renderHead = ({section}: {section: Section}) => (
  <Column gap={2} style={styles.head}>
    <Heading size="body">{section.title}</Heading>
    <Text size="small" tone="muted">
      {section.why}
    </Text>
  </Column>
);

/** Names every slip that catching up changed. */
export function RecoveryDialog({
  recovery,
  onClose,
}: {
  recovery: Recovery;
  onClose(): void;
}): ReactElement {
  const words = useWords();
  const {t} = words;
  const dispatch = useAppDispatch();
  const reported = useReported();
  const {result: questions} = useReadable(
    useAppSelector(selectBooks),
    questionsIn,
  );
  const sections = useMemo(
    () => recoverySections(words, recovery, questions ?? []),
    [words, recovery, questions],
  );
  const dismiss = () => {
    onClose();
    void reported(() => dispatch(dismissRecovery()));
  };
  const counts = {
    batches: grouped(recovery.batches),
    added: grouped(recovery.added),
  };
  return (
    <Dialog
      large
      title={t('firm.recovery.title')}
      onClose={onClose}
      footer={
        <Button title={t('firm.recovery.understood')} onPress={dismiss} />
      }>
      <SectionList
        sections={sections}
        renderItem={renderLine}
        renderSectionHeader={renderHead}
        stickySectionHeadersEnabled={false}
        initialNumToRender={40}
        tabIndex={0}
        ListHeaderComponent={<Text>{t('firm.recovery.summary', counts)}</Text>}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  head: {paddingTop: 16, paddingBottom: 4},
  line: {paddingVertical: 3},
});
