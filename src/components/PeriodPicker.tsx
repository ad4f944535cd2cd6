import {useState, type ReactElement} from 'react';
import {
  addMonths,
  formatMonth,
  formatPeriod,
  monthOf,
  monthPeriod,
  type Day,
  type Period,
} from '@/domain/calendar';
import {fiscalPeriod, fiscalYearOf} from '@/domain/fiscalYear';
import {problem} from '@/domain/problem';
import {stepPeriod} from '@/domain/reports/period';
import {parsePeriodEnd, parsePeriodStart, typedDay} from '@/domain/typing/date';
import {useWords} from '@/i18n/useWords';
import {Button, IconButton} from './Button';
import {Chip, Chips} from './Chip';
import {DayCalendar} from './DayCalendar';
import {Dialog} from './Dialog';
import {Field} from './Field';
import {Row} from './layout';
import {Stepper} from './MonthStepper';

interface Props {
  period: Period;
  today: Day;
  fiscalStartMonth: number;
  onChange(period: Period): void;
}

const ENDS = ['from', 'to'] as const;
const same = (a: Period, b: Period) => a.from === b.from && a.to === b.to;

function PeriodDialog({
  period,
  today,
  fiscalStartMonth,
  onChange,
  onClose,
}: Props & {onClose(): void}): ReactElement {
  const {t, explain} = useWords();
  const [typed, setTyped] = useState({
    from: typedDay(period.from),
    to: typedDay(period.to),
  });
  const [picks, setPicks] = useState(0);
  const [calendar, setCalendar] = useState<keyof Period | null>(null);
  const [tried, setTried] = useState(false);
  const start = parsePeriodStart(typed.from, today);
  const read = {
    from: start,
    to: parsePeriodEnd(typed.to, start.value ?? today),
  };
  const [from, to] = [read.from.value, read.to.value];
  const backwards =
    from && to && to < from ? problem('common.periodBackwards') : undefined;
  const choose = (chosen: Period) => {
    onClose();
    onChange(chosen);
  };
  const apply = () =>
    from && to && !backwards ? choose({from, to}) : setTried(true);
  const year = fiscalYearOf(today, fiscalStartMonth);
  const usual = {
    thisMonth: monthPeriod(monthOf(today)),
    lastMonth: monthPeriod(addMonths(monthOf(today), -1)),
    thisYear: fiscalPeriod(year, fiscalStartMonth),
    lastYear: fiscalPeriod(year - 1, fiscalStartMonth),
  };
  return (
    <Dialog
      title={t('common.period')}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={apply} />}>
      <Chips>
        {(Object.keys(usual) as (keyof typeof usual)[]).map(name => (
          <Chip
            key={name}
            label={t(`common.${name}`)}
            onPress={() => choose(usual[name])}
          />
        ))}
      </Chips>
      <Row align="flex-start">
        {ENDS.map(end => {
          const wrong =
            read[end].problem ?? (end === 'to' ? backwards : undefined);
          return (
            <Field
              key={`${end}${picks}`}
              grow
              label={t(`common.${end}`)}
              defaultValue={typed[end]}
              selectTextOnFocus
              onChangeText={text => setTyped({...typed, [end]: text})}
              onSubmitEditing={apply}
              error={tried && wrong ? explain(wrong) : undefined}
              after={
                <IconButton
                  icon="calendar"
                  label={t('common.calendarFor', {label: t(`common.${end}`)})}
                  onPress={() => setCalendar(calendar === end ? null : end)}
                />
              }
            />
          );
        })}
      </Row>
      {calendar && (
        <DayCalendar
          key={calendar}
          day={read[calendar].value ?? today}
          onPick={day => {
            setTyped({...typed, [calendar]: typedDay(day)});
            setPicks(picks + 1);
            setCalendar(null);
          }}
        />
      )}
    </Dialog>
  );
}

/** Steps by the length of the period that it shows, and opens to any two days. */
export function PeriodPicker(props: Props): ReactElement {
  const {period, fiscalStartMonth, onChange} = props;
  const {t, language} = useWords();
  const [open, setOpen] = useState(false);
  const month = monthOf(period.from);
  const year = fiscalYearOf(period.from, fiscalStartMonth);
  const isYear = same(period, fiscalPeriod(year, fiscalStartMonth));
  const isMonth = same(period, monthPeriod(month));
  const span = isMonth
    ? formatMonth(month, language)
    : formatPeriod(period, language);
  return (
    <>
      <Stepper
        label={isYear ? t('common.fiscalYear', {year}) : span}
        unit={isYear ? 'Year' : isMonth ? 'Month' : 'Period'}
        onStep={by => onChange(stepPeriod(period, by))}
        onOpen={() => setOpen(true)}
      />
      {open && <PeriodDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
