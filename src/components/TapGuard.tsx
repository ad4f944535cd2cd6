import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';

/** Two taps are one double tap when they are this close in time and in place. */
export const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_REACH = 22;

interface Point {
  x: number;
  y: number;
}

const isNear = (a: Point, b: Point): boolean =>
  Math.abs(a.x - b.x) <= DOUBLE_TAP_REACH &&
  Math.abs(a.y - b.y) <= DOUBLE_TAP_REACH;

class Taps {
  /** Where a press has just acted. */
  private blocked: Point | null = null;
  /** Where the finger last came down, until a press uses it. A key leaves none. */
  private touch: Point | null = null;
  private listener = () => {};

  subscribe = (listener: () => void): (() => void) => {
    this.listener = listener;
    return () => {};
  };

  blockedPoint = (): Point | null => this.blocked;

  noteTouch = ({nativeEvent}: GestureResponderEvent): boolean => {
    this.touch = {x: nativeEvent.pageX, y: nativeEvent.pageY};
    return false;
  };

  /** On a busy device a second tap can reach the first target before the cover is drawn. */
  guard = (action: () => void): void => {
    const {touch, blocked} = this;
    this.touch = null;
    if (touch && blocked && isNear(touch, blocked)) {
      return;
    }
    if (touch) {
      this.block(touch);
    }
    action();
  };

  /** The cover took this touch, so it says nothing about the next press. */
  forgetTouch = (): boolean => {
    this.touch = null;
    return true;
  };

  block(point: Point | null): void {
    this.blocked = point;
    this.listener();
  }
}

const GuardContext = createContext<(action: () => void) => void>(action =>
  action(),
);

/** Runs a press's action, unless the press is the second half of a double tap. */
export const useTapGuard = (): ((action: () => void) => void) =>
  useContext(GuardContext);

/** A click on the cover would otherwise take the focus out of the text being typed. */
const KEEPS_FOCUS = {
  onMouseDown: (event: {preventDefault(): void}) => event.preventDefault(),
};

function Cover({taps}: {taps: Taps}): ReactElement | null {
  const point = useSyncExternalStore(taps.subscribe, taps.blockedPoint);
  // Timed from the redraw, so that a slow screen does not use the time up.
  useEffect(() => {
    if (point) {
      const timer = setTimeout(() => taps.block(null), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [point, taps]);
  return (
    point && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={taps.forgetTouch}
        style={[styles.cover, {left: point.x, top: point.y}]}
        {...KEEPS_FOCUS}
      />
    )
  );
}

/**
 * After a press, covers that spot for a moment. The second half of a double tap
 * then reaches nothing, whatever has taken the first target's place: a tab, a
 * text field or a web view as much as a button. Taps elsewhere are not delayed.
 */
export function TapGuard({children}: {children: ReactNode}): ReactElement {
  const [taps] = useState(() => new Taps());
  return (
    <View style={styles.root} onStartShouldSetResponderCapture={taps.noteTouch}>
      <GuardContext value={taps.guard}>{children}</GuardContext>
      <Cover taps={taps} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, overflow: 'hidden'},
  cover: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
    margin: -DOUBLE_TAP_REACH,
  },
});
