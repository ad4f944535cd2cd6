import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {IconButton} from '@/components/Button';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Interview} from '@/domain/guided/interview';
import {useWords} from '@/i18n/useWords';
import {themedStyles, useLayout} from '@/theme/styles';

export interface Exits {
  /** Absent at the first step. */
  onBack?(): void;
  onCancel(): void;
}

export interface StepProps extends Exits {
  interview: Interview;
  narrow: boolean;
  onChange(interview: Interview): void;
}

interface Props extends Exits {
  caption: string;
  title: string;
  warning?: boolean;
  /** For each question, whether it has been reached. */
  progress?: readonly boolean[];
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What every step has: Back, what is being asked, Close, and room that scrolls. */
export function StepFrame({
  caption,
  title,
  warning,
  progress = [],
  footer,
  onBack,
  onCancel,
  children,
}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const layout = useLayout();
  return (
    <>
      <Row gap={2} aria-hidden>
        {progress.map((reached, index) => (
          <View key={index} style={[styles.mark, reached && styles.reached]} />
        ))}
      </Row>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          label={t('guided.previous')}
          disabled={!onBack}
          onPress={() => onBack?.()}
        />
        <Column gap={0} grow aria-live="polite" style={styles.words}>
          <Text size="small" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
          <Text
            role="heading"
            bold
            size={layout === 'phone' ? 'body' : 'large'}
            tone={warning ? 'warning' : 'text'}>
            {title}
          </Text>
        </Column>
        <IconButton
          icon="close"
          tone="muted"
          label={t('guided.leave')}
          onPress={onCancel}
        />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer}
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  mark: {flex: 1, height: 3, backgroundColor: colors.border},
  reached: {backgroundColor: colors.accent},
  words: {paddingTop: 5, paddingBottom: 2},
  body: {paddingHorizontal: 10, paddingBottom: 4, gap: 4},
}));
