import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ComponentProps, type ReactElement} from 'react';
import {useTheme} from '@/theme/styles';
import type {Tone} from '@/theme/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration: the control that holds it carries the name. */
export const Icon = memo(function ThemedIcon({
  name,
  size = 22,
  tone = 'accent',
  color,
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
});
