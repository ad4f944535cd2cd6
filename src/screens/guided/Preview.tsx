import type {ReactElement} from 'react';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Interview} from '@/domain/guided/interview';
import {BLANK, previewOf} from '@/domain/guided/preview';
import {DESCRIPTION_LIMIT} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';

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
  const {parts, text, lost, truncated, length} = previewOf(interview);
  const size = narrow ? 'small' : 'body';
  const pieces = parts.map(({text: words, placeholder}, at) =>
    placeholder ? (
      <Text
        key={at}
        size={size}
        tone={words === BLANK ? 'muted' : 'text'}
        style={placeholder.question === interview.step && styles.current}>
        {words}
      </Text>
    ) : (
      words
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
