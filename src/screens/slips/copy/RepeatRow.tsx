import {memo, type ReactElement} from 'react';
import {Badge, TypeBadge} from '@/components/Badge';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatDay} from '@/domain/calendar';
import {grouped, yen} from '@/domain/money';
import {totalOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {accountsOf, headlineOf} from '../list/listed';

interface Props {
  latest: Slip;
  times: number;
  current: boolean;
  onPress(latest: Slip): void;
}

function Repeat({latest, times, current, onPress}: Props): ReactElement {
  const words = useWords();
  const styles = useStyles();
  const chart = useChart();
  const day = formatDay(latest.date, words.language);
  return (
    <Touchable
      testID="repeat-row"
      onPress={() => onPress(latest)}
      style={[styles.row, current && styles.current]}>
      <Column gap={2}>
        <Row>
          <Text bold grow numberOfLines={1}>
            {headlineOf(words, latest)}
          </Text>
          <Text bold>{yen(totalOf(latest))}</Text>
        </Row>
        <Row>
          <TypeBadge type={latest.type} />
          <Text size="small" tone="muted" grow numberOfLines={1}>
            {times > 1
              ? words.t('copy.search.repeats', {n: grouped(times), day})
              : day}
          </Text>
          {latest.old && (
            <Badge tone="muted" label={words.t('oldBooks.badge')} />
          )}
        </Row>
        <Text size="small" tone="muted" numberOfLines={1}>
          {accountsOf(chart, latest.lines[0], words.language)}
        </Text>
      </Column>
    </Touchable>
  );
}

/** The repeats of one slip, as the latest of them. */
export const RepeatRow = memo(Repeat);

const useStyles = themedStyles(({colors}) => ({
  row: {padding: 8, borderBottomWidth: 1, borderColor: colors.border},
  current: {backgroundColor: colors.accentTint},
}));
