import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from '@/theme/styles';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Text} from './Text';

const ICONS = {
  accent: 'information',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
} as const;

export interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  tone?: keyof typeof ICONS;
  icon?: IconName;
  text: string;
  action?: Action;
}

export function Banner({
  tone = 'accent',
  icon,
  text,
  action,
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon ?? ICONS[tone]} size={20} tone={tone} />
      <Text grow tone={tone} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Button kind="clear" title={action.label} onPress={action.onPress} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: 8, paddingLeft: 12, paddingRight: 4},
  text: {paddingVertical: 7, paddingRight: 8, minWidth: '50%'},
});
