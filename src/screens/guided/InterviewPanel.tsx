import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  back,
  begin,
  openingTemplate,
  resultOf,
  type Interview,
} from '@/domain/guided/interview';
import type {GuidedAnswers, Template} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {themedStyles, useLayout} from '@/theme/styles';
import {ChooserStep} from './ChooserStep';
import {QuestionStep, type Recall} from './QuestionStep';
import {ReviewStep} from './ReviewStep';

export interface InterviewProps {
  /** Those that fit the line; several give a chooser. */
  templates: readonly Template[];
  /** The line's answers, to start from. */
  previous?: GuidedAnswers;
  /** An interview that was interrupted, to go on with. */
  resumed?: Interview;
  onProgress?(interview: Interview): void;
  onDone(description: string, guided: GuidedAnswers): void;
  onCancel(): void;
}

const NARROW_BELOW = 560;

/** Reads no books, so that the firm can try a template on any device. */
export function InterviewPanel({
  recall,
  resumed,
  onProgress,
  onDone,
  onCancel,
  ...given
}: InterviewProps & {recall?: Recall}): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  // As they were at the start: a refresh must not disturb the interview.
  const [{templates, previous}] = useState(given);
  const [interview, show] = useState(() => {
    const template = openingTemplate(templates, previous);
    return resumed ?? (template && begin(template, previous));
  });
  const [choosing, setChoosing] = useState(!interview);
  const [narrow, setNarrow] = useState(useLayout() === 'phone');

  const setInterview = (next: Interview) => {
    show(next);
    onProgress?.(next);
  };
  const change = (next: Interview) => {
    if (next.step === 'done') {
      const {description, guided} = resultOf(next);
      onDone(description, guided);
    } else {
      setInterview(next);
    }
  };
  const choose = (template: Template) => {
    if (template.id !== interview?.template.id) {
      setInterview(begin(template, previous));
    }
    setChoosing(false);
  };

  function step(): ReactElement {
    if (choosing || !interview) {
      return (
        <ChooserStep
          templates={templates}
          chosen={interview?.template}
          onChoose={choose}
          onCancel={onCancel}
        />
      );
    }
    const before = back(interview);
    const toChooser =
      templates.length > 1 ? () => setChoosing(true) : undefined;
    const shared = {
      interview,
      narrow,
      onChange: change,
      onBack: before ? () => setInterview(before) : toChooser,
      onCancel,
    };
    return typeof interview.step === 'number' ? (
      <QuestionStep
        key={interview.step}
        index={interview.step}
        recall={recall}
        {...shared}
      />
    ) : (
      <ReviewStep {...shared} />
    );
  }

  return (
    <View
      role="group"
      aria-label={t('guided.title')}
      style={styles.panel}
      onLayout={({nativeEvent: {layout}}) =>
        setNarrow(layout.width < NARROW_BELOW)
      }>
      {step()}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  panel: {flex: 1, backgroundColor: colors.card},
}));
