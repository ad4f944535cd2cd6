import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Column, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {longestAnswer} from '../../domain/guided/answers';
import {compose} from '../../domain/guided/compose';
import {answersOf, finish, goTo} from '../../domain/guided/interview';
import {promptOf, templateName} from '../../domain/guided/template';
import {DESCRIPTION_LIMIT} from '../../domain/text';
import {useWords} from '../../i18n/useWords';
import {themedStyles} from '../../theme/styles';
import {TOUCH} from '../../theme/theme';
import {KeyCatcher} from './KeyCatcher';
import {Preview} from './Preview';
import {StepFrame, type StepProps} from './StepFrame';

/** Every answer at once: where Guided reopens, and where it warns of a cut. */
export function ReviewStep({
  interview,
  narrow,
  onChange,
  ...exits
}: StepProps): ReactElement {
  const {t, language} = useWords();
  const styles = useStyles();
  const {template} = interview;
  const answers = answersOf(interview);
  const {truncated, lost} = compose(template.pattern, answers);
  const longest = longestAnswer(template, answers);
  // After the answers comes the button that accepts them.
  const accept = answers.length;
  const [marked, setMarked] = useState(truncated ? longest : accept);
  const take = (index: number) =>
    onChange(index === accept ? finish(interview) : goTo(interview, index));
  const title = truncated
    ? t('guided.cut', {limit: DESCRIPTION_LIMIT})
    : t('guided.review');
  return (
    <StepFrame
      caption={templateName(template, language)}
      title={title}
      warning={truncated}
      progress={answers.map(Boolean)}
      footer={
        <Row justify="flex-end" style={styles.footer}>
          {truncated && (
            <Button
              kind={marked === longest ? 'solid' : 'outline'}
              title={t('guided.shorten')}
              onPress={() => take(longest)}
            />
          )}
          <Button
            kind={marked === accept ? 'solid' : 'outline'}
            title={t(truncated ? 'guided.useCut' : 'guided.use')}
            onPress={() => take(accept)}
          />
        </Row>
      }
      {...exits}>
      <KeyCatcher
        label={`${title} ${t('guided.keys')}`}
        count={accept + 1}
        marked={marked}
        onMark={setMarked}
        onEnter={() => take(marked)}
        {...exits}
      />
      <Preview interview={interview} narrow={narrow} />
      {truncated && (
        <Text role="alert" size="small" tone="warning">
          {t('guided.lost', {lost})}
        </Text>
      )}
      <Row wrap gap={6} align="stretch" style={styles.answers}>
        {template.questions.map((question, index) => (
          <Touchable
            key={index}
            onPress={() => take(index)}
            style={[styles.answer, index === marked && styles.marked]}>
            <Column gap={0}>
              <Text size="small" tone="muted" numberOfLines={1}>
                {promptOf(question, language)}
              </Text>
              <Text
                bold
                numberOfLines={1}
                tone={answers[index] ? 'text' : 'danger'}>
                {answers[index] || t('guided.unanswered')}
              </Text>
            </Column>
          </Touchable>
        ))}
      </Row>
    </StepFrame>
  );
}

const useStyles = themedStyles(({colors}) => ({
  answers: {paddingTop: 2},
  answer: {
    flexGrow: 1,
    minHeight: TOUCH,
    minWidth: 72,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  marked: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  footer: {paddingHorizontal: 10, paddingVertical: 4},
}));
