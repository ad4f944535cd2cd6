import type {ReactElement} from 'react';
import {CATEGORIES, type Category} from '@/domain/chart/account';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {Icon} from './Icon';
import {Column} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Most new accounts are expenses, and hardly any are equity. */
const ORDER = [...new Set<Category>(['expense', 'revenue', ...CATEGORIES])];

interface Props {
  value: Category | undefined;
  onChange(category: Category): void;
}

/** Asks what an account is, in words that need no bookkeeping. */
export function CategoryQuestion({value, onChange}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  return (
    <Column gap={4} role="radiogroup" aria-label={t('chart.whatIsIt')}>
      <Text size="small" tone="muted" bold>
        {t('chart.whatIsIt')}
      </Text>
      {ORDER.map(category => {
        const selected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(category)}
            style={[styles.option, selected && styles.selected]}>
            <Icon
              name={selected ? 'radiobox-marked' : 'radiobox-blank'}
              tone={selected ? 'accent' : 'muted'}
            />
            <Column gap={0} grow>
              <Text bold={selected}>{t(`chart.plainly.${category}`)}</Text>
              <Text size="small" tone="muted">
                {t(`chart.examples.${category}`)}
              </Text>
            </Column>
            <Text size="small" tone="muted">
              {t(`chart.category.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  option: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
}));
