import {memo, useMemo, useState, type ReactElement} from 'react';
import {Badge, StatusBadge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Menu} from '@/components/Dialog';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {formatShortDay} from '@/domain/calendar';
import {yen} from '@/domain/money';
import type {Due} from '@/domain/recurring/period';
import {isLate, proposalOf} from '@/domain/recurring/schedule';
import {totalOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart, useToday} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {ShortcutCard} from '../copy/ShortcutCard';
import {accountsOf, headlineOf} from '../list/listed';
import {PlanDialog} from './PlanDialog';
import {useDueActions} from './useDueActions';

/** Asks whether a slip that was typed by hand is this period's. */
function Doubt({due, slip}: {due: Due; slip: Slip}): ReactElement {
  const words = useWords();
  const {t, language} = words;
  const styles = useStyles();
  const {accept, reject} = useDueActions();
  return (
    <Column gap={0} style={styles.doubt}>
      <Text size="small" bold tone="warning">
        {t('recurring.ask')}
      </Text>
      <Text size="small" numberOfLines={2}>
        {[
          formatShortDay(slip.date, language),
          headlineOf(words, slip),
          yen(totalOf(slip)),
        ].join('  ')}
      </Text>
      <Row gap={0} justify="flex-end">
        <Button
          kind="clear"
          title={t('recurring.notThis')}
          onPress={() => reject(due, slip)}
        />
        <Button
          kind="clear"
          title={t('recurring.yes')}
          onPress={() => accept(due, slip)}
        />
      </Row>
    </Column>
  );
}

interface Props {
  due: Due;
  /** It waits as a draft. */
  begun: boolean;
}

export const DueCard = memo(function Card({due, begun}: Props): ReactElement {
  const words = useWords();
  const {t, language} = words;
  const chart = useChart();
  const late = isLate(due, useToday());
  const actions = useDueActions();
  const [shown, show] = useState<'menu' | 'plan' | null>(null);
  const wording = useMemo(
    () => headlineOf(words, proposalOf(chart, due)),
    [words, chart, due],
  );
  const {slip} = due.example;
  const amount = yen(totalOf(slip));
  return (
    <>
      <ShortcutCard
        testID="due"
        wording={wording}
        badges={
          <>
            {late && <Badge tone="danger" label={t('recurring.late')} />}
            {begun && <StatusBadge status="draft" />}
          </>
        }
        lead={formatShortDay(due.date, language)}
        detail={accountsOf(chart, slip.lines[0], language)}
        amount={
          due.series.amountVaries ? t('recurring.lastTime', {amount}) : amount
        }
        onPress={() => actions.enter(due)}
        side={{
          icon: 'dots-vertical',
          label: t('recurring.actionsFor', {wording}),
          onPress: () => show('menu'),
        }}
        below={due.doubt && <Doubt due={due} slip={due.doubt} />}
      />
      {shown === 'menu' && (
        <Menu
          title={wording}
          items={[
            {
              icon: 'debug-step-over',
              label: t('recurring.skip'),
              onPress: () => actions.skip(due),
            },
            {
              icon: 'calendar-edit',
              label: t('recurring.change'),
              onPress: () => show('plan'),
            },
            {
              icon: 'calendar-remove-outline',
              label: t('recurring.end'),
              detail: t('recurring.endFromThisDetail'),
              onPress: () => actions.endFrom(due),
            },
          ]}
          onClose={() => show(null)}
        />
      )}
      {shown === 'plan' && (
        <PlanDialog series={due.series} onClose={() => show(null)} />
      )}
    </>
  );
});

const useStyles = themedStyles(({colors}) => ({
  doubt: {paddingLeft: 10, paddingTop: 6, backgroundColor: colors.warningTint},
}));
