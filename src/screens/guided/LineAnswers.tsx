import type {ReactElement} from 'react';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Chart} from '@/domain/chart/account';
import {disagreementsOn} from '@/domain/guided/booking';
import {answerStateOf} from '@/domain/guided/lineAnswers';
import {
  answerRows,
  exceededChecks,
  missingAnswers,
  type ReportedLine,
} from '@/domain/guided/report';
import {promptOf, templateName, type Template} from '@/domain/guided/template';
import type {GuessableCells} from '@/domain/slips/origins';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {effectValues, exceededText} from './effectWords';

interface Props {
  line: ReportedLine & GuessableCells & {description: string};
  chart: Chart;
  /** The firm's published templates, which say what is required. */
  templates: readonly Template[];
}

/** A line's questions and full answers, as they were asked. The client and the firm read the same. */
export function LineAnswers({
  line,
  chart,
  templates,
}: Props): ReactElement | null {
  const words = useWords();
  const {t, language} = words;
  const styles = useStyles();
  const {guided, noneOfThese} = line;
  const missing = missingAnswers(line, templates);
  if (!guided && !noneOfThese && missing.length === 0) {
    return null;
  }
  const warnings = [
    ...missing.map(({template, questions}) =>
      t('guided.sent.missing', {
        name: templateName(template, language),
        questions: questions.map(each => promptOf(each, language)).join(' / '),
      }),
    ),
    ...exceededChecks(line).map(result => exceededText(words, result)),
    ...disagreementsOn(chart, line).map(effect =>
      t('guided.note.disagrees', effectValues(words, chart, line, effect)),
    ),
    ...(answerStateOf(line) === 'outdated' ? [t('guided.sent.outdated')] : []),
  ];
  return (
    <Column gap={4} style={styles.answers}>
      {guided && (
        <Text size="small" tone="accent" bold>
          {guided.template.version
            ? t('guided.sent.title', {
                name: templateName(guided.template, language),
                version: guided.template.version,
              })
            : templateName(guided.template, language)}
        </Text>
      )}
      {!!noneOfThese && <Text>{t('guided.sent.none')}</Text>}
      {warnings.map(text => (
        <Text key={text} size="small" tone="warning" bold>
          {text}
        </Text>
      ))}
      {answerRows(line, language).map(({index, question, answer, optional}) => (
        <Column key={index} gap={0}>
          <Text size="small" tone="muted">
            {question}
          </Text>
          <Text
            selectable
            tone={answer ? 'text' : optional ? 'muted' : 'danger'}>
            {answer || t(optional ? 'guided.skipped' : 'guided.unanswered')}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  answers: {padding: 10, borderRadius: 8, backgroundColor: colors.accentTint},
}));
