import {useRef, useState, type ReactElement} from 'react';
import {Chip, Chips} from '@/components/Chip';
import {Field} from '@/components/Field';
import {withPlaceholder} from '@/domain/guided/pattern';
import {placeholdersIn} from '@/domain/guided/patternParts';
import {promptOf} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import type {Editing} from './editing';

/** The pattern as text, under a chip for each question that puts it in at the caret. */
export function PatternField({draft, content, edit}: Editing): ReactElement {
  const {t, language} = useWords();
  const caret = useRef<number>(undefined);
  // After a chip the field takes the focus, with the caret behind what was put in.
  const [resumeAt, setResumeAt] = useState<number>();
  // The field is uncontrolled: a pattern that was not typed into it mounts it again.
  const [shown, setShown] = useState({pattern: draft.pattern, mounts: 0});
  if (shown.pattern !== draft.pattern) {
    setShown({pattern: draft.pattern, mounts: shown.mounts + 1});
  }

  const type = (pattern: string) => {
    setShown({...shown, pattern});
    edit(old => ({...old, pattern}));
  };
  const insert = (number: number) => {
    const next = withPlaceholder(
      draft.pattern,
      {question: number - 1, divides: false},
      caret.current,
    );
    caret.current = next.caret;
    setResumeAt(next.caret);
    edit(old => ({...old, pattern: next.pattern}));
  };
  const used = new Set(
    placeholdersIn(content.pattern).map(({question}) => question + 1),
  );
  return (
    <>
      <Chips>
        {content.questions.map((question, index) => (
          <Chip
            key={draft.questions[index].key}
            icon={used.has(index + 1) ? 'check' : 'plus'}
            label={`{${index + 1}} ${promptOf(question, language)}`}
            onPress={() => insert(index + 1)}
          />
        ))}
      </Chips>
      <Field
        key={shown.mounts}
        label={t('template.pattern')}
        defaultValue={draft.pattern}
        autoFocus={resumeAt !== undefined}
        selection={
          resumeAt === undefined ? undefined : {start: resumeAt, end: resumeAt}
        }
        onFocus={() => requestAnimationFrame(() => setResumeAt(undefined))}
        onChangeText={type}
        onSelectionChange={({nativeEvent}) => {
          caret.current = nativeEvent.selection.end;
        }}
      />
    </>
  );
}
