import type {ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {ROWS_ON_SCREEN} from '@/services/reports/screenHtml';
import {themedStyles} from '@/theme/styles';

/** Where the stretch that holds this row starts. */
export const startOf = (row: number): number => row - (row % ROWS_ON_SCREEN);

interface Props {
  from: number;
  total: number;
  onChange(from: number): void;
}

export function RowPager({from, total, onChange}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const last = startOf(total - 1);
  const leadingTo = (to: number) => ({
    disabled: to === from || to < 0 || to > last,
    repeatable: true,
    onPress: () => onChange(to),
  });
  return (
    <Row gap={0} justify="center" style={styles.bar}>
      <IconButton
        icon="page-first"
        label={t('books.firstRows')}
        {...leadingTo(0)}
      />
      <IconButton
        icon="chevron-left"
        label={t('books.earlierRows')}
        {...leadingTo(from - ROWS_ON_SCREEN)}
      />
      <Text size="small" align="center" aria-live="polite" style={styles.place}>
        {t('books.rows', {
          first: grouped(from + 1),
          last: grouped(Math.min(total, from + ROWS_ON_SCREEN)),
          total: grouped(total),
        })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('books.laterRows')}
        {...leadingTo(from + ROWS_ON_SCREEN)}
      />
      <IconButton
        icon="page-last"
        label={t('books.lastRows')}
        {...leadingTo(last)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {borderTopWidth: 1, borderColor: colors.border},
  place: {width: 200, flexShrink: 1},
}));
