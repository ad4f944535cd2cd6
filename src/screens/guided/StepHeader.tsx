import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {IconButton} from '@/components/Button';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import type {Step} from './step';

interface Props {
  step: Step;
  narrow: boolean;
  /** Absent at the first step. */
  onBack?(): void;
  onClose(): void;
  /** Before Close. */
  children?: ReactNode;
}

/** Back, what is being asked, and Close. A long question scrolls here, so that it never pushes the keys away. */
export function StepHeader({
  step: {key, caption, title, help, warning, progress = []},
  narrow,
  onBack,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  return (
    <>
      <Row gap={2} aria-hidden>
        {progress.map((reached, index) => (
          <View key={index} style={[styles.mark, reached && styles.reached]} />
        ))}
      </Row>
      <Row gap={0} style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('guided.previous')}
          disabled={!onBack}
          onPress={() => onBack?.()}
        />
        <View aria-live="polite" style={styles.asking}>
          <ScrollView
            key={key}
            persistentScrollbar
            contentContainerStyle={styles.words}>
            <Text size="small" tone="muted" numberOfLines={1}>
              {caption}
            </Text>
            <Row wrap style={styles.question}>
              <Text
                role="heading"
                bold
                size={narrow ? 'body' : 'large'}
                tone={warning ? 'warning' : 'text'}
                style={styles.shrink}>
                {title}
              </Text>
              {help ? (
                <Text size="small" tone="muted" style={styles.shrink}>
                  {help}
                </Text>
              ) : null}
            </Row>
          </ScrollView>
        </View>
        {children}
        <IconButton
          icon="close"
          tone="muted"
          label={t('guided.leave')}
          onPress={onClose}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  mark: {flex: 1, height: 3, backgroundColor: colors.border},
  reached: {backgroundColor: colors.accent},
  header: {flexShrink: 1, minHeight: TOUCH + 6, overflow: 'hidden'},
  asking: {flex: 1, maxHeight: '100%'},
  words: {paddingTop: 5, paddingBottom: 2},
  question: {rowGap: 0, columnGap: 12},
  shrink: {flexShrink: 1},
}));
