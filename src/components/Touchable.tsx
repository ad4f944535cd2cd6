import {
  useCallback,
  useInsertionEffect,
  useRef,
  type ReactElement,
} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTapGuard} from './TapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** It stays in its place and quick taps are meant, as on a digit or a stepper's arrow. */
  repeatable?: boolean;
}

/** One function for good, which runs the latest `action`: a new handler then redraws nothing. */
export function useStableAction(action: () => void): () => void {
  const latest = useRef(action);
  useInsertionEffect(() => {
    latest.current = action;
  });
  return useCallback(() => latest.current(), []);
}

/** A button of any shape, which shows that it is pressed or disabled, and takes a double tap as one. */
export function Touchable({
  style,
  repeatable,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const guard = useTapGuard();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      onPress={repeatable ? onPress : event => guard(() => onPress?.(event))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.55},
  disabled: {opacity: 0.38},
});
