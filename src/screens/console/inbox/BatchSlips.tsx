import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, ScrollView, View} from 'react-native';
import {ChoiceChips} from '@/components/Chip';
import {EmptyState} from '@/components/EmptyState';
import {Column, Row} from '@/components/layout';
import {grouped} from '@/domain/money';
import {SLIP_FILTERS, type SlipFilter} from '@/domain/review/batchReview';
import {noteOn, type SlipNotes} from '@/domain/review/slipNotes';
import {useWords} from '@/i18n/useWords';
import {themedStyles, useLayout} from '@/theme/styles';
import {AccountTotals} from './AccountTotals';
import {JournalHeads, JournalRow} from './JournalRow';
import type {Review} from './loadReview';
import {SentSlipDialog} from './SentSlipDialog';

interface Props {
  review: Review;
  /** Scrolls away above the table. */
  head: ReactNode;
  slipNotes: SlipNotes | undefined;
  /** Given while the batch waits for a decision. */
  onNotes?(notes: SlipNotes): void;
}

/** A batch as a journal table. Its totals stand beside it in landscape, and are otherwise behind a chip. */
export function BatchSlips({
  review,
  head,
  slipNotes,
  onNotes,
}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const layout = useLayout();
  const wide = layout === 'landscape';
  const [filter, setFilter] = useState<SlipFilter>('all');
  const [totalsChosen, setTotalsChosen] = useState(false);
  const [opened, setOpened] = useState<number | null>(null);
  const lists = useMemo(
    () => ({
      all: review.slips.filter(SLIP_FILTERS.all),
      flagged: review.slips.filter(SLIP_FILTERS.flagged),
      changes: review.slips.filter(SLIP_FILTERS.changes),
    }),
    [review],
  );
  const filters = (Object.keys(lists) as SlipFilter[]).filter(
    name => name !== 'changes' || review.returns.length > 0,
  );
  const onlyTotals = totalsChosen && !wide;
  const slips = onlyTotals ? [] : lists[filter];
  const totals = <AccountTotals batch={review.batch} />;
  return (
    <Row grow gap={0} align="stretch">
      <FlatList
        data={slips}
        keyExtractor={({slip}) => slip.id}
        extraData={slipNotes}
        initialNumToRender={16}
        style={styles.table}
        ListHeaderComponent={
          <>
            <Column gap={4} style={styles.head}>
              {head}
              <ChoiceChips<SlipFilter | 'totals'>
                hideLabel
                label={t('inbox.show')}
                options={[
                  ...filters.map(value => ({
                    value,
                    label: t(`inbox.filter.${value}`, {
                      n: grouped(lists[value].length),
                    }),
                  })),
                  ...(wide
                    ? []
                    : [{value: 'totals' as const, label: t('inbox.totals')}]),
                ]}
                value={onlyTotals ? 'totals' : filter}
                onChange={value => {
                  setTotalsChosen(value === 'totals');
                  setFilter(value === 'totals' ? filter : value);
                }}
              />
            </Column>
            {slips.length > 0 && layout !== 'phone' && <JournalHeads />}
          </>
        }
        ListEmptyComponent={
          onlyTotals ? (
            totals
          ) : (
            <EmptyState
              icon="check-circle-outline"
              text={t(
                filter === 'changes' ? 'inbox.noChanges' : 'inbox.noFlags',
              )}
            />
          )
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
      {wide && (
        <View style={styles.side}>
          <ScrollView tabIndex={0}>{totals}</ScrollView>
        </View>
      )}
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
