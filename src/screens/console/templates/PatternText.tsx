import type {ReactElement} from 'react';
import {Text} from '@/components/Text';
import {partsOf} from '@/domain/guided/patternParts';
import {promptOf, type TemplateContent} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';

/** A pattern with each question's wording in the place of its answer. */
export function PatternText({
  template: {pattern, questions},
  size,
}: {
  template: TemplateContent;
  size?: 'small';
}): ReactElement {
  const {language} = useWords();
  const styles = useStyles();
  return (
    <Text size={size} style={styles.spaced}>
      {partsOf(pattern).map(({text, placeholder: piece}, at) => {
        if (!piece) {
          return text;
        }
        const question = questions[piece.question];
        const wording = question && promptOf(question, language);
        return (
          <Text
            key={at}
            size={size}
            tone={question ? 'accent' : 'danger'}
            style={question ? styles.known : styles.unknown}>
            {`\u00a0${wording || `{${piece.question + 1}}`}\u00a0`}
          </Text>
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
