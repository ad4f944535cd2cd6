import type {ReactElement} from 'react';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {formatShortDay} from '@/domain/calendar';
import {yen} from '@/domain/money';
import {totalOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {headlineOf} from '../slips/list/listed';
import {themedStyles} from '@/theme/styles';
import {markText} from '../firm/batchWords';

interface Props {
  slip: Slip;
  onOpen(slip: Slip): void;
}

export function ReturnedRow({slip, onOpen}: Props): ReactElement {
  const words = useWords();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onOpen(slip)} style={styles.row}>
      <Column gap={0} grow>
        <Row>
          <Text bold grow numberOfLines={1}>
            {headlineOf(words, slip)}
          </Text>
          <Text bold>{yen(totalOf(slip))}</Text>
        </Row>
        <Text size="small" tone="muted">
          {`${formatShortDay(slip.date, words.language)} · ${markText(words, slip)}`}
        </Text>
        {slip.slipNote ? (
          <Text tone="danger" numberOfLines={3}>
            {slip.slipNote}
          </Text>
        ) : null}
      </Column>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 4,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
