import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button of any shape, which shows that it is pressed or disabled. */
export const Touchable = ({style, ...rest}: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.55},
  disabled: {opacity: 0.38},
});
