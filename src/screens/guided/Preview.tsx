import type {ReactElement} from 'react';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {compose, fill} from '@/domain/guided/compose';
import {partsOf} from '@/domain/guided/patternParts';
import {answersOf, type Interview} from '@/domain/guided/interview';
import {DESCRIPTION_LIMIT, lengthOf} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';

const BLANK = '＿＿';

/** The description as it stands, with a blank for each answer to come, and its length. */
export function Preview({
  interview,
  narrow,
}: {
  interview: Interview;
  narrow: boolean;
}): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const {pattern} = interview.template;
  const answers = answersOf(interview);
  const {text, lost, truncated} = compose(pattern, answers);
  const length = lengthOf(fill(pattern, answers));
  const size = narrow ? 'small' : 'body';
  const pieces = partsOf(pattern).map(
    ({text: words, placeholder: piece}, at) =>
      !piece ? (
        words
      ) : (
        <Text
          key={at}
          size={size}
          tone={answers[piece.question] ? 'text' : 'muted'}
          style={piece.question === interview.step && styles.current}>
          {answers[piece.question] || BLANK}
        </Text>
      ),
  );
  return (
    <Row role="group" aria-label={t('guided.preview')} style={styles.paper}>
      <Text grow size={size} numberOfLines={3}>
        {truncated ? text : pieces}
        {truncated && (
          <Text size={size} tone="danger" style={styles.lost}>
            {lost}
          </Text>
        )}
      </Text>
      <Text size="small" tone={truncated ? 'danger' : 'muted'} bold={truncated}>
        {length}/{DESCRIPTION_LIMIT}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  paper: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  current: {backgroundColor: colors.highlight},
  lost: {textDecorationLine: 'line-through'},
}));
