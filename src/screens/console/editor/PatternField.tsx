import {useRef, useState, type ReactElement} from 'react';
import {Chip, Chips} from '@/components/Chip';
import {Field} from '@/components/Field';
import {withPlaceholder} from '@/domain/guided/pattern';
import {placeholderText, type Placeholder} from '@/domain/guided/patternParts';
import {useWords} from '@/i18n/useWords';
import {placeholderLabel} from '../templates/labels';
import type {Editing} from './editing';

/** The pattern as text, under a chip for each question that puts it in at the caret. */
export function PatternField({draft, content, edit}: Editing): ReactElement {
  const words = useWords();
  const {t} = words;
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
  const insert = (placeholder: Placeholder) => {
    const next = withPlaceholder(draft.pattern, placeholder, caret.current);
    caret.current = next.caret;
    setResumeAt(next.caret);
    edit(old => ({...old, pattern: next.pattern}));
  };
  const placeholders = content.questions.flatMap(
    ({kind, unprinted}, question) => [
      ...(unprinted ? [] : [{question, divides: false}]),
      ...(kind === 'number' ? [{question, divides: true}] : []),
    ],
  );
  return (
    <>
      <Chips>
        {placeholders.map(placeholder => {
          const text = placeholderText(placeholder);
          return (
            <Chip
              key={text}
              icon={content.pattern.includes(text) ? 'check' : 'plus'}
              label={`${text} ${placeholderLabel(words, content, placeholder)}`}
              onPress={() => insert(placeholder)}
            />
          );
        })}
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
