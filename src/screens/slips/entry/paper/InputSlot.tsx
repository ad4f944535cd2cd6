import {useLayoutEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@/components/Text';
import {TOUCH} from '@/theme/theme';
import {useFormPart} from '../form/context';
import {textWidth} from './columns';
import {useSlipGrid} from './slipGrid';

interface Props {
  label: string;
  /** What an account cell holds, shown until something is typed over it. */
  placeholder?: string;
  /** Text too long for the input's one line is shown whole beneath it. */
  wraps?: boolean;
}

function WholeText({width}: {width: number}): ReactElement | null {
  const text = useFormPart(state =>
    textWidth(state.text, 16) > width - 16 ? state.text : '',
  );
  return text ? (
    <Text
      aria-hidden
      size="small"
      tone="muted"
      numberOfLines={6}
      style={styles.whole}>
      {text}
    </Text>
  ) : null;
}

/** Leaves room in the active cell for the slip's text input, and calls it there. */
export function InputSlot({
  label,
  placeholder = '',
  wraps,
}: Props): ReactElement {
  const {input, slot} = useSlipGrid();
  const view = useRef<View>(null);
  const [width, setWidth] = useState(Infinity);
  const revision = useFormPart(state => state.revision);
  useLayoutEffect(() => {
    slot.current = {view: view.current, label, placeholder};
    input.current?.follow();
    return () => {
      slot.current = null;
    };
  }, [input, slot, label, placeholder, revision]);
  return (
    <>
      <View
        ref={view}
        collapsable={false}
        style={styles.slot}
        onLayout={({nativeEvent}) => {
          input.current?.follow();
          if (wraps) {
            setWidth(nativeEvent.layout.width);
          }
        }}
      />
      {wraps && <WholeText width={width} />}
    </>
  );
}

const styles = StyleSheet.create({
  slot: {flexGrow: 1, minHeight: TOUCH - 1},
  whole: {paddingHorizontal: 8, paddingBottom: 6},
});
