import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, Chips, OptionChips} from '@/components/Chip';
import {Fill, Row} from '@/components/layout';
import {addDays, formatShortDay, type Day} from '@/domain/calendar';
import type {Side} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useToday} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {useFormPart, useSlipForm} from './form/context';
import {chooseDirection, setDate} from './form/slipActions';

const DAYS_OFFERED = 14;

/** A passbook runs forward, so its next line is on one of these days. */
const daysAfter = (date: Day, today: Day): Day[] =>
  Array.from({length: DAYS_OFFERED}, (_, at) => addDays(date, at + 1)).filter(
    day => day <= today,
  );

/** Above a passbook's slip: In or Out, and the following days, each one tap away. */
export const PassbookBar = memo(function Bar() {
  const {t, language} = useWords();
  const styles = useStyles();
  const form = useSlipForm();
  const today = useToday();
  const bankSide = useFormPart(state => state.draft.passbook?.bankSide);
  const date = useFormPart(state => state.draft.date);
  if (!bankSide) {
    return null;
  }
  const days = daysAfter(date, today);
  return (
    <Row>
      <OptionChips<Side>
        hideLabel
        label={t('entry.direction')}
        options={[
          {value: 'debit', label: t('entry.moneyIn')},
          {value: 'credit', label: t('entry.moneyOut')},
        ]}
        value={bankSide}
        onChange={side => chooseDirection(form, side)}
      />
      {days.length > 0 && <View style={styles.divider} />}
      <Fill role="group" aria-label={t('entry.laterDays')}>
        <Chips scroll>
          {days.map(day => (
            <Chip
              key={day}
              label={formatShortDay(day, language)}
              onPress={() => setDate(form, day)}
            />
          ))}
        </Chips>
      </Fill>
    </Row>
  );
});

const useStyles = themedStyles(({colors}) => ({
  divider: {
    width: StyleSheet.hairlineWidth,
    height: 28,
    backgroundColor: colors.outline,
  },
}));
