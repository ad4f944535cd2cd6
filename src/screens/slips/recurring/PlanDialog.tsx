import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {ErrorText, Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {Column, Row} from '@/components/layout';
import {MonthStepper} from '@/components/MonthStepper';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {formatDay, monthOf, weekdayOf} from '@/domain/calendar';
import {byId} from '@/domain/memo';
import {refuse} from '@/domain/problem';
import type {Series} from '@/domain/recurring/period';
import {
  nextMonthAt,
  nextProposal,
  parseDayOfMonth,
  periodsDroppedBy,
  planOf,
  standingOf,
  withPlan,
  type Plan,
} from '@/domain/recurring/plan';
import {HOLIDAY_RULES, INTERVALS} from '@/domain/recurring/recurring';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useBooksPart, useChart, useToday} from '@/store/hooks';
import {editRecurring} from '@/store/recurring';
import {PlanLines} from './PlanLines';
import {useDueActions} from './useDueActions';

interface Props {
  series: Series;
  onClose(): void;
}

/** Sets a recurring slip up, or changes or ends one. */
export function PlanDialog({series, onClose}: Props): ReactElement {
  const {t, language, explain} = useWords();
  const dispatch = useAppDispatch();
  const chart = useChart();
  const today = useToday();
  const toast = useToast();
  const {endFrom} = useDueActions();
  const {recurring} = series;
  const isNew = !byId(useBooksPart('recurring')).has(recurring.id);
  const [first] = useState(() => planOf(series, today));
  const [plan, setPlan] = useState(first);
  const [typedDay, setTypedDay] = useState(String(first.timing.day));
  const set = (part: Partial<Plan>) => setPlan(now => ({...now, ...part}));
  const dayProblem = parseDayOfMonth(typedDay).problem;
  const next = nextProposal(chart, series, plan);
  const nextDay = `${formatDay(next.date, language)} (${weekdayOf(next.date, language)})`;
  const standing = standingOf(series, today);
  const dropped = periodsDroppedBy(series, plan, today).length;

  const save = async () => {
    refuse(dayProblem);
    const planned = withPlan(chart, series, plan, today);
    await dispatch(editRecurring(recurring, () => planned));
    const every = t(`recurring.every.months${plan.interval}`);
    toast({text: t('recurring.saved', {every, day: nextDay})});
  };
  const end = () => {
    onClose();
    const due = series.periods.find(({state}) => state === 'due');
    endFrom({recurring, month: due?.month ?? monthOf(today)});
  };
  return (
    <FormDialog
      title={t(isNew ? 'recurring.repeat' : 'recurring.title')}
      changed={plan !== first}
      onSave={save}
      onClose={onClose}>
      {({error}) => (
        <>
          {standing !== 'active' && (
            <Banner text={t(`recurring.${standing}Note`)} />
          )}
          <PlanLines series={series} plan={plan} next={next} onChange={set} />
          <OptionChips
            label={t('recurring.plan.interval')}
            options={INTERVALS.map(value => ({
              value,
              label: t(`recurring.every.months${value}`),
            }))}
            value={plan.interval}
            onChange={interval =>
              set({
                interval,
                nextMonth:
                  interval === first.interval
                    ? first.nextMonth
                    : nextMonthAt(series, interval, today),
              })
            }
          />
          <Row wrap align="flex-start">
            <Column gap={4}>
              <Text size="small" tone="muted" bold>
                {t('recurring.plan.nextMonth')}
              </Text>
              <MonthStepper
                month={plan.nextMonth}
                onChange={nextMonth => set({nextMonth})}
              />
            </Column>
            <Column grow style={styles.day}>
              <Field
                numeric
                selectTextOnFocus
                label={t('recurring.plan.day')}
                hint={t('recurring.plan.dayHint')}
                error={dayProblem && explain(dayProblem)}
                defaultValue={typedDay}
                onChangeText={text => {
                  setTypedDay(text);
                  set({
                    timing: {
                      ...plan.timing,
                      day: parseDayOfMonth(text).value ?? plan.timing.day,
                    },
                  });
                }}
              />
            </Column>
          </Row>
          <OptionChips
            label={t('recurring.plan.onHoliday')}
            options={HOLIDAY_RULES.map(value => ({
              value,
              label: t(`recurring.plan.holiday.${value}`),
            }))}
            value={plan.timing.onHoliday}
            onChange={onHoliday => set({timing: {...plan.timing, onHoliday}})}
          />
          <OptionChips
            label={t('recurring.plan.amountVaries')}
            options={[
              {value: false, label: t('recurring.plan.fixed')},
              {value: true, label: t('recurring.plan.varies')},
            ]}
            value={plan.amountVaries}
            onChange={amountVaries => set({amountVaries})}
          />
          {dropped > 0 && (
            <Banner
              tone="warning"
              text={t('recurring.plan.dropped', {n: dropped})}
            />
          )}
          <Row justify="space-between">
            <Text bold grow aria-live="polite">
              {t('recurring.next', {day: nextDay})}
            </Text>
            {!isNew && standing !== 'ended' && (
              <Button
                kind="clear"
                danger
                title={t('recurring.end')}
                onPress={end}
              />
            )}
          </Row>
          {error && !dayProblem ? <ErrorText>{error}</ErrorText> : null}
        </>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({day: {minWidth: 150}});
