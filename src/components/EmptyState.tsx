import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import type {Problem} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';
import {useTheme} from '@/theme/styles';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Column} from './layout';
import {Text} from './Text';

interface Props {
  icon: IconName;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({icon, text, children}: Props): ReactElement => (
  <Column gap={12} pad={32} style={styles.centre}>
    <Icon name={icon} size={48} tone="muted" />
    <Text tone="muted" align="center">
      {text}
    </Text>
    {children}
  </Column>
);

/** In place of what has not arrived: a spinner, or why it failed and Retry. */
export function Pending({
  problem,
  retry,
}: {
  problem?: Problem | null;
  retry?(): void;
}): ReactElement {
  const {t, explain} = useWords();
  const {colors} = useTheme();
  return problem ? (
    <EmptyState icon="alert-circle-outline" text={explain(problem)}>
      {retry && <Button title={t('common.retry')} onPress={retry} />}
    </EmptyState>
  ) : (
    <Column pad={32} style={styles.centre}>
      <ActivityIndicator
        size="large"
        color={colors.accent}
        aria-label={t('common.loading')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
