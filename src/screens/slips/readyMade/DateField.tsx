import {useState, type ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {DayCalendar} from '@/components/DayCalendar';
import {Dialog} from '@/components/Dialog';
import {Field} from '@/components/Field';
import {formatDay, type Day} from '@/domain/calendar';
import type {Parsed} from '@/domain/problem';
import {parseDate, typedDay} from '@/domain/typing/date';
import {useWords} from '@/i18n/useWords';

interface Props {
  today: Day;
  date: Parsed<Day>;
  onChange(date: Parsed<Day>): void;
}

export function DateField({today, date, onChange}: Props): ReactElement {
  const {t, language, explain} = useWords();
  const [calendar, setCalendar] = useState(false);
  const [picked, setPicked] = useState({day: today, times: 0});
  const label = t('readyMade.date');
  return (
    <>
      <Field
        key={picked.times}
        label={label}
        defaultValue={typedDay(picked.day)}
        selectTextOnFocus
        hint={date.value && formatDay(date.value, language)}
        error={date.problem && explain(date.problem)}
        onChangeText={text => onChange(parseDate(text, picked.day))}
        after={
          <IconButton
            icon="calendar"
            label={t('common.calendarFor', {label})}
            onPress={() => setCalendar(true)}
          />
        }
      />
      {calendar && (
        <Dialog title={label} onClose={() => setCalendar(false)}>
          <DayCalendar
            day={date.value ?? today}
            onPick={day => {
              setCalendar(false);
              setPicked({day, times: picked.times + 1});
              onChange({value: day});
            }}
          />
        </Dialog>
      )}
    </>
  );
}
