import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {OptionChips} from '@/components/Chip';
import {Row} from '@/components/layout';
import {MonthStepper} from '@/components/MonthStepper';
import type {Month} from '@/domain/calendar';
import {SLIP_TYPES, type SlipType} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {themedStyles, useLayout} from '@/theme/styles';

export interface Filter {
  month: Month;
  type: SlipType | null;
}

interface Props {
  filter: Filter;
  onChange(filter: Filter): void;
  /** A search runs through every month. */
  hideMonth?: boolean;
}

export const Filters = memo(function Bar({
  filter,
  onChange,
  hideMonth,
}: Props): ReactElement {
  const {t, language} = useWords();
  const styles = useStyles();
  const phone = useLayout() === 'phone';
  // The Japanese names are short enough for a phone's width.
  const even = phone && language === 'ja';
  return (
    <Row
      wrap
      gap={0}
      justify={phone ? 'center' : 'space-between'}
      style={styles.bar}>
      {!hideMonth && (
        <MonthStepper
          month={filter.month}
          onChange={month => onChange({...filter, month})}
        />
      )}
      <View style={[styles.types, even && styles.whole]}>
        <OptionChips
          scroll={!even}
          even={even}
          hideLabel
          label={t('list.typeFilter')}
          options={[null, ...SLIP_TYPES].map(value => ({
            value,
            label: t(value ? `slip.type.${value}` : 'list.allTypes'),
          }))}
          value={filter.type}
          onChange={type => onChange({...filter, type})}
        />
      </View>
    </Row>
  );
});

const useStyles = themedStyles(({colors}) => ({
  bar: {
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  whole: {width: '100%'},
  types: {maxWidth: '100%', paddingHorizontal: 8},
}));
