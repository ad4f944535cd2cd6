import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Confirm} from '@/components/Dialog';
import type {Books} from '@/domain/books';
import {earlierAnswers, recentInterviews} from '@/domain/guided/earlierAnswers';
import {resultOf} from '@/domain/guided/interview';
import {useWords} from '@/i18n/useWords';
import {themedStyles, useLayout} from '@/theme/styles';
import {chooserStep, disagreementStep, reviewStep} from './otherSteps';
import {Preview} from './Preview';
import {questionStep} from './questionStep';
import type {Step} from './step';
import {StepView} from './StepView';
import {useInterview, type InterviewProps} from './useInterview';

const NARROW_BELOW = 560;
const NO_SLIPS = {months: {}};

interface Props extends InterviewProps {
  /** For the business's earlier answers. The firm tries a template without any. */
  books?: Pick<Books, 'months'>;
}

/** Asks a line's questions, and fills its parent. */
export function InterviewPanel(props: Props): ReactElement {
  const words = useWords();
  const {t} = words;
  const styles = useStyles();
  const control = useInterview(props);
  const {interview, choosing, disagreements, offered} = control;
  const [books] = useState(props.books ?? NO_SLIPS);
  const [recent] = useState(() => recentInterviews(books, offered));
  const [narrow, setNarrow] = useState(useLayout() === 'phone');
  const [removing, setRemoving] = useState(false);

  const template = interview?.template;
  const index = typeof interview?.step === 'number' ? interview.step : -1;
  const [touched, setTouched] = useState<{index: number}>();
  if (touched && (touched.index !== index || choosing)) {
    setTouched(undefined);
  }
  // As text, so that a keystroke does not look through the slips again.
  const given = interview ? resultOf(interview).answers.join('\n') : '';
  const earlier = useMemo(
    () =>
      template && index >= 0 && template.questions[index].kind !== 'choice'
        ? earlierAnswers(books, template, index, given.split('\n'))
        : [],
    [books, template, index, given],
  );

  function stepOnShow(): Step {
    const sources = {words, control, recent};
    if (choosing || !interview) {
      return chooserStep(sources);
    }
    if (disagreements.length > 0) {
      return disagreementStep(sources, disagreements[0]);
    }
    return index < 0
      ? reviewStep(sources, interview, () => setRemoving(true))
      : questionStep({
          ...sources,
          interview,
          index,
          earlier,
          touched: !!touched,
        });
  }

  return (
    <View
      role="group"
      aria-label={t('guided.title')}
      style={styles.panel}
      onLayout={({nativeEvent: {layout}}) =>
        setNarrow(layout.width < NARROW_BELOW)
      }>
      <StepView
        step={stepOnShow()}
        narrow={narrow}
        touched={!!touched}
        preview={
          interview &&
          !choosing &&
          disagreements.length === 0 && (
            <Preview interview={interview} narrow={narrow} />
          )
        }
        onTouch={() => setTouched(touched ?? {index})}
        onBack={control.back}
        onClose={props.onClose}
      />
      {removing && (
        <Confirm
          danger
          title={t('guided.removeTitle')}
          message={t('guided.removeMessage')}
          action={t('guided.remove')}
          onConfirm={control.removeAnswers}
          onClose={() => setRemoving(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  panel: {flex: 1, backgroundColor: colors.card},
}));
