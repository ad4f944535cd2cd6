import {memo, useMemo, useState, type ReactElement} from 'react';
import {Menu} from '@/components/Dialog';
import {formatShortDay, monthOf, type Month} from '@/domain/calendar';
import {proposalOf, type Due} from '@/domain/copying/due';
import type {Skip} from '@/domain/copying/shortcuts';
import {yen} from '@/domain/money';
import type {Draft} from '@/domain/slips/draft';
import {totalOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {accountsOf, headlineOf} from '../list/listed';
import {ShortcutCard} from './ShortcutCard';

export interface DueHandlers {
  onStart(draft: Draft): void;
  onSkip(skip: Skip): void;
}

export const DueCard = memo(function Card({
  due,
  onStart,
  onSkip,
}: DueHandlers & {due: Due}): ReactElement {
  const words = useWords();
  const {t, language} = words;
  const chart = useChart();
  const [asking, setAsking] = useState(false);
  const wording = useMemo(
    () => headlineOf(words, proposalOf(chart, due)),
    [words, chart, due],
  );
  const amount = yen(totalOf(due.source));
  const skip = (month: Month | null) => () =>
    onSkip({series: due.id, month, wording});
  return (
    <>
      <ShortcutCard
        testID="due"
        wording={wording}
        lead={formatShortDay(due.date, language)}
        detail={accountsOf(chart, due.source.lines[0], language)}
        amount={due.amountVaries ? t('copy.due.lastTime', {amount}) : amount}
        onPress={() => onStart(proposalOf(chart, due))}
        side={{
          icon: 'dots-vertical',
          label: t('copy.due.skipFor', {wording}),
          onPress: () => setAsking(true),
        }}
      />
      {asking && (
        <Menu
          title={wording}
          items={[
            {
              icon: 'debug-step-over',
              label: t('copy.due.skipMonth'),
              onPress: skip(monthOf(due.date)),
            },
            {
              icon: 'calendar-remove-outline',
              label: t('copy.due.skipForGood'),
              onPress: skip(null),
            },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
});
