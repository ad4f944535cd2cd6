import type {ReactElement} from 'react';
import {OptionChips} from '@/components/Chip';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {listedChoices} from '@/domain/guided/choiceDrafts';
import type {ConditionDraft} from '@/domain/guided/templateDraft';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {numberedPrompt} from '../templates/labels';
import type {Editing} from './editing';
import {Toggle} from './Toggle';

interface Props extends Pick<Editing, 'draft' | 'content'> {
  label: string;
  /** How many questions, from the first, it may depend on. */
  among: number;
  when: ConditionDraft | undefined;
  onChange(when: ConditionDraft | undefined): void;
}

/** "Only after these choices". Absent while there is no choice to depend on. */
export function ConditionField({
  draft,
  content,
  label,
  among,
  when,
  onChange,
}: Props): ReactElement | null {
  const words = useWords();
  const {t} = words;
  const styles = useStyles();
  const options = draft.questions
    .slice(0, among)
    .flatMap(({key, kind}, index) =>
      kind === 'choice'
        ? {value: key, label: numberedPrompt(words, content, index)}
        : [],
    );
  if (!when && options.length === 0) {
    return null;
  }
  const dependOn = (question: string) => onChange({question, choices: []});
  const source = draft.questions.find(({key}) => key === when?.question);
  return (
    <Column gap={0}>
      <Row>
        <Toggle
          label={label}
          on={!!when}
          onChange={on =>
            on
              ? dependOn(options[options.length - 1].value)
              : onChange(undefined)
          }
        />
      </Row>
      {when && (
        <Column gap={2} style={styles.inset}>
          <OptionChips
            label={t('template.conditionQuestion')}
            options={options}
            value={when.question}
            onChange={key => key !== when.question && dependOn(key)}
          />
          <Text size="small" tone="muted" bold>
            {t('template.conditionChoices')}
          </Text>
          <Row wrap gap={0}>
            {listedChoices(source?.choices ?? []).map(({key, label: name}) => (
              <Toggle
                key={key}
                label={name}
                on={when.choices.includes(key)}
                onChange={on => {
                  const others = when.choices.filter(each => each !== key);
                  onChange({...when, choices: on ? [...others, key] : others});
                }}
              />
            ))}
          </Row>
        </Column>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  inset: {
    marginLeft: 10,
    paddingLeft: 16,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
}));
