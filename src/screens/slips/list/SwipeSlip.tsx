import {memo, useCallback, useRef, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {SwipeRow} from 'react-native-swipe-list-view';
import {IconButton} from '@/components/Button';
import type {MenuItem} from '@/components/Dialog';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {nameOf, type Listed} from './listed';
import {SlipRow, useRowHeight} from './SlipRow';

const ACTION_WIDTH = 76;

/** Shared by every row, and stable, so that a row redraws only when its slip does. */
export interface RowHandlers {
  press(item: Listed): void;
  open(item: Listed): void;
  select(item: Listed): void;
  showMenu(item: Listed): void;
  swipeActions(item: Listed): MenuItem[];
  /** Closes the row that was open before. */
  swipeBegan(close: () => void): void;
  setScrollEnabled(enabled: boolean): void;
}

interface Props {
  item: Listed;
  handlers: RowHandlers;
  edited?: boolean;
  /** The slip that cancels it. */
  reversal?: Slip;
  highlighted?: boolean;
  /** Given only while slips are being selected. */
  selected?: boolean;
}

function Swipeable({
  item,
  handlers,
  edited,
  reversal,
  highlighted,
  selected,
}: Props): ReactElement {
  const words = useWords();
  const styles = useStyles();
  const height = useRowHeight();
  const row = useRef<SwipeRow<Listed>>(null);
  // Drawn only during a swipe: hidden buttons would slow scrolling and reach screen readers.
  const [actions, setActions] = useState<MenuItem[] | null>(null);
  // The library also reports a row as closed when a new swipe interrupts its closing.
  const closing = useRef(false);
  // A mouse ends its drag with a click, which must not close the row again.
  const swiped = useRef(false);
  const selecting = selected !== undefined;
  const width = (actions?.length ?? 0) * ACTION_WIDTH;
  const close = useCallback(() => row.current?.closeRow(), []);
  return (
    <SwipeRow
      ref={row}
      disableRightSwipe
      disableLeftSwipe={selecting}
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      directionalDistanceChangeThreshold={10}
      swipeToOpenPercent={25}
      rightOpenValue={-width}
      stopRightSwipe={-width}
      setScrollEnabled={handlers.setScrollEnabled}
      swipeGestureBegan={() => {
        closing.current = false;
        swiped.current = true;
        if (!selecting) {
          handlers.swipeBegan(close);
          setActions(handlers.swipeActions(item));
        }
      }}
      onRowClose={() => (closing.current = true)}
      onRowDidClose={() => closing.current && setActions(null)}>
      <Row gap={0} grow align="stretch" justify="flex-end">
        {actions?.map(action => (
          <Touchable
            key={action.label}
            aria-label={action.label}
            style={[styles.action, action.danger && styles.danger]}
            onPress={() => {
              close();
              action.onPress();
            }}>
            <Icon name={action.icon} tone="onPrimary" />
            <Text size="small" tone="onPrimary" numberOfLines={1}>
              {action.label}
            </Text>
          </Touchable>
        ))}
      </Row>
      <View
        testID="slip-row"
        style={[styles.row, (highlighted || selected) && styles.lit, {height}]}>
        <Touchable
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          onPressIn={() => (swiped.current = false)}
          onPress={() =>
            swiped.current || (actions ? close() : handlers.press(item))
          }
          onLongPress={() => handlers.select(item)}
          style={[styles.main, selecting && styles.wholeRow]}>
          {selecting && (
            <Icon
              name={selected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            />
          )}
          <SlipRow item={item} edited={edited} hideStatus={!!reversal} />
        </Touchable>
        {reversal && (
          <Touchable
            role="link"
            aria-label={`${words.t('copy.reversed')}: ${words.t('copy.openReversal')}`}
            onPress={() => handlers.open(reversal)}
            style={styles.reversed}>
            <Text size="small" bold tone="warning" style={styles.link}>
              {words.t('copy.reversed')}
            </Text>
          </Touchable>
        )}
        {!selecting && (
          <IconButton
            icon="dots-vertical"
            tone="muted"
            label={words.t('list.actionsFor', {slip: nameOf(words, item)})}
            onPress={() => handlers.showMenu(item)}
          />
        )}
      </View>
    </SwipeRow>
  );
}

export const SwipeSlip = memo(Swipeable);

const useStyles = themedStyles(({colors, bands}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lit: {backgroundColor: colors.accentTint},
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
  },
  reversed: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    alignItems: 'flex-end',
    width: 88,
    paddingRight: 8,
  },
  link: {textDecorationLine: 'underline'},
  wholeRow: {paddingRight: 12},
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  danger: {backgroundColor: bands.receipt},
}));
