import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useTheme} from '@/theme/styles';

interface Props {
  /** From 0 to 1. */
  done: number;
  label: string;
}

/** As wide as its parent. */
export function ProgressBar({done, label}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(done * 100)}>
      <Bar
        progress={done}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.border}
      />
    </View>
  );
}
