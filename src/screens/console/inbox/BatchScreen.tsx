import type {StaticScreenProps} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Banner} from '@/components/Banner';
import {Dialog} from '@/components/Dialog';
import {Pending} from '@/components/EmptyState';
import {Column, Row} from '@/components/layout';
import {Screen, useHeader} from '@/components/Screen';
import type {BatchDetail} from '@/domain/api/batch';
import {useWords} from '@/i18n/useWords';
import {useRemote} from '@/store/sessionHooks';
import {themedStyles, useLayout} from '@/theme/styles';
import {BatchTitle} from '@/screens/firm/BatchTitle';
import {BATCH_TONES} from '@/screens/firm/batchWords';
import {Decision} from './Decision';
import {SentSlipList} from './SentSlipList';
import {SentSlipPane} from './SentSlipPane';

function Head({batch}: {batch: BatchDetail}): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  return (
    <Column style={styles.head}>
      <Row>
        <BatchTitle batch={batch} />
        <Badge
          label={t(`inbox.status.${batch.status}`)}
          tone={BATCH_TONES[batch.status]}
        />
      </Row>
      {batch.note && (
        <ScrollView tabIndex={0} style={styles.note}>
          <Banner
            tone="warning"
            icon="message-text-outline"
            text={t('inbox.returnedWith', {note: batch.note})}
          />
        </ScrollView>
      )}
    </Column>
  );
}

/** The list beside the chosen slip; a phone shows the slip over the list. */
function Slips({batch}: {batch: BatchDetail}): ReactElement {
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  const [chosen, setChosen] = useState<number | null>(null);
  const current = chosen ?? (phone ? null : 0);
  const pane = current !== null && (
    <SentSlipPane batch={batch} index={current} onChoose={setChosen} />
  );
  return (
    <Row grow gap={0} align="stretch">
      <View style={phone ? styles.fill : styles.side}>
        <SentSlipList
          slips={batch.slips}
          current={current}
          onChoose={setChosen}
        />
      </View>
      {phone
        ? pane && (
            <Dialog
              large
              title={batch.businessName}
              onClose={() => setChosen(null)}>
              {pane}
            </Dialog>
          )
        : pane}
    </Row>
  );
}

export function BatchScreen({
  route: {
    params: {id},
  },
}: StaticScreenProps<{id: string}>): ReactElement {
  const remote = useRemote(useCallback(api => api.batch(id), [id]));
  const batch = remote.data;
  useHeader(batch?.businessName ?? '');
  return (
    <Screen
      footer={
        batch?.status === 'submitted' && (
          <Decision id={id} onOvertaken={remote.retry} />
        )
      }>
      {batch ? (
        <>
          <Head batch={batch} />
          <Slips batch={batch} />
        </>
      ) : (
        <Pending {...remote} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  head: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  note: {maxHeight: 124, flexGrow: 0},
  fill: {flex: 1},
  side: {width: 320, borderRightWidth: 1, borderColor: colors.border},
}));
