import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  addMonths,
  formatMonth,
  monthName,
  toMonth,
  yearOf,
  type Month,
} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';
import {TOUCH} from '@/theme/theme';
import {IconButton} from './Button';
import {OptionChips} from './Chip';
import {Dialog} from './Dialog';
import {Icon} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const MONTH_NUMBERS = Array.from({length: 12}, (_, index) => index + 1);

interface StepperProps {
  label: string;
  unit: 'Month' | 'Year' | 'Period';
  onStep(by: number): void;
  onOpen?(): void;
}

/** ◀ label ▶ */
export function Stepper({
  label,
  unit,
  onStep,
  onOpen,
}: StepperProps): ReactElement {
  const {t} = useWords();
  const text = (
    <Text size="large" tone="accent" bold align="center" style={styles.shrink}>
      {label}
    </Text>
  );
  return (
    <Row gap={0} justify="center" style={styles.shrink}>
      <IconButton
        repeatable
        icon="menu-left"
        label={t(`common.previous${unit}`)}
        onPress={() => onStep(-1)}
      />
      {onOpen ? (
        <Touchable onPress={onOpen} style={styles.label}>
          {text}
          <Icon name="menu-down" />
        </Touchable>
      ) : (
        text
      )}
      <IconButton
        repeatable
        icon="menu-right"
        label={t(`common.next${unit}`)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

export function MonthStepper({
  month,
  onChange,
}: {
  month: Month;
  onChange(month: Month): void;
}): ReactElement {
  const {t, language} = useWords();
  const [year, setYear] = useState<number | null>(null);
  return (
    <>
      <Stepper
        label={formatMonth(month, language)}
        unit="Month"
        onStep={by => onChange(addMonths(month, by))}
        onOpen={() => setYear(yearOf(month))}
      />
      {year !== null && (
        <Dialog title={t('common.chooseMonth')} onClose={() => setYear(null)}>
          <Stepper
            label={String(year)}
            unit="Year"
            onStep={by => setYear(year + by)}
          />
          <OptionChips
            hideLabel
            label={t('common.chooseMonth')}
            options={MONTH_NUMBERS.map(number => ({
              value: toMonth(year, number),
              label: monthName(number, language),
            }))}
            value={month}
            onChange={chosen => {
              setYear(null);
              onChange(chosen);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH,
    minWidth: 140,
    flexShrink: 1,
  },
  shrink: {flexShrink: 1},
});
