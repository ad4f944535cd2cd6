import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {longestAnswer} from '@/domain/guided/answers';
import {compose} from '@/domain/guided/compose';
import {answersOf, finish, goTo} from '@/domain/guided/interview';
import {promptOf, templateName} from '@/domain/guided/template';
import {DESCRIPTION_LIMIT} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {KeyCatcher} from './KeyCatcher';
import {Preview} from './Preview';
import {StepFrame, type StepProps} from './StepFrame';
import {Tiles} from './Tiles';

/** Every answer at once: where Guided reopens, and where it warns of a cut. */
export function ReviewStep({
  interview,
  narrow,
  onChange,
  ...exits
}: StepProps): ReactElement {
  const {t, language} = useWords();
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
        label={title}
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
      <Tiles
        tiles={template.questions.map((question, index) => ({
          title: answers[index] || t('guided.unanswered'),
          detail: promptOf(question, language),
          wrong: !answers[index],
        }))}
        minWidth={narrow ? 110 : 140}
        marked={marked}
        onPick={take}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: 10, paddingVertical: 4},
});
