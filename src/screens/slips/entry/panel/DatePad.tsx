import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip, Chips} from '@/components/Chip';
import {DayCalendar} from '@/components/DayCalendar';
import {Text} from '@/components/Text';
import {
  addDays,
  addMonths,
  formatShortDay,
  monthEnd,
  monthOf,
  type Day,
} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';
import {useToday} from '@/store/hooks';
import {useFormPart, useSlipForm} from '../form/context';
import {setDate} from '../form/slipActions';
import {useEntryLayout} from '../useEntryLayout';

export function DatePad(): ReactElement {
  const {t, language} = useWords();
  const form = useSlipForm();
  const today = useToday();
  const phone = useEntryLayout().layout === 'phone';
  const date = useFormPart(state => state.draft.date);
  const pick = (day: Day) => {
    setDate(form, day);
    form.goOn();
  };
  const usual = [
    [t('common.today'), today],
    [t('entry.yesterday'), addDays(today, -1)],
    [t('entry.lastMonthEnd'), monthEnd(addMonths(monthOf(today), -1))],
    [t('entry.monthEnd'), monthEnd(monthOf(date))],
  ];
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[styles.pad, !phone && styles.beside]}>
      <View style={!phone && styles.side}>
        <Chips scroll={phone}>
          {usual.map(([label, day]) => (
            <Chip
              key={label}
              label={label}
              detail={formatShortDay(day, language)}
              onPress={() => pick(day)}
            />
          ))}
        </Chips>
        {!phone && (
          <Text size="small" tone="muted">
            {t('entry.dateHint')}
          </Text>
        )}
      </View>
      <View style={!phone && styles.calendar}>
        <DayCalendar key={monthOf(date)} day={date} onPick={pick} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pad: {paddingHorizontal: 12},
  beside: {flexDirection: 'row', gap: 16},
  side: {flex: 1, gap: 8},
  calendar: {width: 400},
});
