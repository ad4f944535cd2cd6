import {memo, useEffect, useRef, type ReactElement} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {TypeBadge} from '@/components/Badge';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {SentSlip} from '@/domain/api/batch';
import {formatShortDay} from '@/domain/calendar';
import {yen} from '@/domain/money';
import {totalOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {headlineOf} from '@/screens/slips/list/listed';

interface RowProps {
  slip: SentSlip;
  index: number;
  height: number;
  current: boolean;
  onChoose(index: number): void;
}

const SentSlipRow = memo(function SentRow({
  slip,
  index,
  height,
  current,
  onChoose,
}: RowProps) {
  const words = useWords();
  const {t, language} = words;
  const styles = useStyles();
  return (
    <Touchable
      testID="sent-slip"
      onPress={() => onChoose(index)}
      style={[styles.row, current && styles.current, {height}]}>
      <Row>
        <Text bold grow numberOfLines={1}>
          {headlineOf(words, slip)}
        </Text>
        <Text bold>{yen(totalOf(slip))}</Text>
      </Row>
      <Row gap={6}>
        <TypeBadge type={slip.type} />
        <Text size="small" tone="muted" numberOfLines={1} grow>
          {`${formatShortDay(slip.date, language)} · ${t('slip.number', {number: slip.number})}`}
        </Text>
        {slip.receipts.length > 0 && (
          <Row role="img" aria-label={t('list.hasReceipt')}>
            <Icon name="paperclip" size={16} tone="muted" />
          </Row>
        )}
      </Row>
    </Touchable>
  );
});

interface Props {
  slips: readonly SentSlip[];
  current: number | null;
  onChoose(index: number): void;
}

/** Rows of one height, so that thousands open at once. The current one is kept in view. */
export function SentSlipList({slips, current, onChoose}: Props): ReactElement {
  const styles = useStyles();
  const height = Math.round(
    60 * Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.6),
  );
  const list = useRef<FlatList<SentSlip>>(null);
  const view = useRef({top: 0, height: 0});
  useEffect(() => {
    const offset = (current ?? 0) * height - view.current.top;
    if (
      current !== null &&
      (offset < 0 || offset + height > view.current.height)
    ) {
      list.current?.scrollToIndex({
        index: current,
        viewPosition: offset > 0 ? 1 : 0,
        animated: false,
      });
    }
  }, [current, height]);
  return (
    <FlatList
      ref={list}
      data={slips}
      extraData={current}
      initialNumToRender={16}
      windowSize={7}
      style={styles.list}
      onLayout={event =>
        (view.current.height = event.nativeEvent.layout.height)
      }
      onScroll={event => (view.current.top = event.nativeEvent.contentOffset.y)}
      getItemLayout={(_data, index) => ({
        index,
        length: height,
        offset: index * height,
      })}
      renderItem={({item, index}) => (
        <SentSlipRow
          slip={item}
          index={index}
          height={height}
          current={index === current}
          onChoose={onChoose}
        />
      )}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  list: {backgroundColor: colors.card},
  row: {
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  current: {backgroundColor: colors.accentTint},
}));
