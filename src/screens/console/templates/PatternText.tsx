import type {ReactElement} from 'react';
import {Text} from '@/components/Text';
import {filledParts} from '@/domain/guided/compose';
import {canPrintNothing} from '@/domain/guided/pattern';
import {placeholderText} from '@/domain/guided/patternParts';
import type {TemplateContent} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {placeholderLabel} from './labels';

interface Props {
  template: TemplateContent;
  size?: 'small';
  /** Without the answers that can be left out. */
  shortest?: boolean;
}

/** A pattern with each question's wording in the place of its answer. */
export function PatternText({template, size, shortest}: Props): ReactElement {
  const words = useWords();
  const styles = useStyles();
  const {pattern, questions} = template;
  const parts = filledParts(pattern, placeholder =>
    shortest && canPrintNothing(questions[placeholder.question])
      ? ''
      : placeholderLabel(words, template, placeholder) ||
        placeholderText(placeholder),
  );
  return (
    <Text size={size} style={styles.spaced}>
      {parts.map(({text, placeholder}, at) => {
        const known = placeholder && questions[placeholder.question];
        return placeholder ? (
          <Text
            key={at}
            size={size}
            tone={known ? 'accent' : 'danger'}
            style={known ? styles.known : styles.unknown}>
            {`\u00a0${text}\u00a0`}
          </Text>
        ) : (
          text
        );
      })}
    </Text>
  );
}

const useStyles = themedStyles(({colors}) => ({
  spaced: {lineHeight: 24},
  known: {backgroundColor: colors.accentTint},
  unknown: {backgroundColor: colors.dangerTint},
}));
