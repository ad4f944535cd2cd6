import {useMemo, useState, type ReactElement} from 'react';
import {FlatList, ScrollView, View} from 'react-native';
import {OptionChips} from '@/components/Chip';
import {EmptyState} from '@/components/EmptyState';
import {Column, Row} from '@/components/layout';
import {grouped} from '@/domain/money';
import {SLIP_FILTERS, type SlipFilter} from '@/domain/review/batchReview';
import {noteOn, type SlipNotes} from '@/domain/review/slipNotes';
import {useWords} from '@/i18n/useWords';
import {themedStyles, useLayout} from '@/theme/styles';
import {AccountTotals} from './AccountTotals';
import {BatchHead} from './BatchHead';
import {JournalHeads, JournalRow} from './JournalRow';
import type {Review} from './loadReview';
import {SentSlipDialog} from './SentSlipDialog';

interface Props {
  review: Review;
  slipNotes: SlipNotes | undefined;
  /** Given while the batch waits for a decision. */
  onNotes?(notes: SlipNotes): void;
}

/** A batch as a journal table. Its totals stand beside it in landscape, and are otherwise behind a chip. */
export function BatchSlips({review, slipNotes, onNotes}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const layout = useLayout();
  const wide = layout === 'landscape';
  const [chosen, setChosen] = useState<SlipFilter | 'totals'>('all');
  const [opened, setOpened] = useState<number | null>(null);
  const lists = useMemo(
    () => ({
      all: review.slips.filter(SLIP_FILTERS.all),
      flagged: review.slips.filter(SLIP_FILTERS.flagged),
      changes: review.slips.filter(SLIP_FILTERS.changes),
    }),
    [review],
  );
  const options = [
    ...(Object.keys(lists) as SlipFilter[])
      .filter(value => value !== 'changes' || review.returns.length > 0)
      .map(value => ({
        value,
        label: t(`inbox.filter.${value}`, {n: grouped(lists[value].length)}),
      })),
    ...(wide ? [] : [{value: 'totals' as const, label: t('inbox.totals')}]),
  ];
  const shown = wide && chosen === 'totals' ? 'all' : chosen;
  const slips = shown === 'totals' ? [] : lists[shown];
  const totals = (
    <ScrollView tabIndex={0}>
      <AccountTotals batch={review.batch} />
    </ScrollView>
  );
  return (
    <Row grow gap={0} align="stretch">
      <View style={styles.table}>
        <Column gap={4} style={styles.head}>
          <BatchHead review={review} />
          <OptionChips
            scroll
            hideLabel
            label={t('inbox.show')}
            options={options}
            value={shown}
            onChange={setChosen}
          />
        </Column>
        {slips.length > 0 && layout !== 'phone' && <JournalHeads />}
        {shown === 'totals' ? (
          totals
        ) : (
          <FlatList
            key={shown}
            data={slips}
            keyExtractor={({slip}) => slip.id}
            extraData={slipNotes}
            initialNumToRender={16}
            ListEmptyComponent={
              <EmptyState
                icon="check-circle-outline"
                text={t(
                  shown === 'changes' ? 'inbox.noChanges' : 'inbox.noFlags',
                )}
              />
            }
            renderItem={({item, index}) => (
              <JournalRow
                reviewed={item}
                chart={review.chart}
                note={noteOn({slipNotes}, item.slip.id)}
                index={index}
                onOpen={setOpened}
              />
            )}
          />
        )}
      </View>
      {wide && <View style={styles.side}>{totals}</View>}
      {opened !== null && slips[opened] && (
        <SentSlipDialog
          review={review}
          slips={slips}
          index={opened}
          onChoose={setOpened}
          slipNotes={slipNotes}
          onNotes={onNotes}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  table: {flex: 1, backgroundColor: colors.card},
  head: {
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  side: {
    width: 320,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
