import {useState, type ReactElement} from 'react';
import {Field} from '@/components/Field';
import {Text} from '@/components/Text';
import {cleanNote, noteProblem} from '@/domain/api/batchRules';
import {
  MAX_SLIP_NOTES,
  noteOn,
  type SlipNotes,
} from '@/domain/review/slipNotes';
import {useWords} from '@/i18n/useWords';

interface Props {
  slipId: string;
  notes: SlipNotes;
  onChange(notes: SlipNotes): void;
}

/** Kept as it is typed, and gone when it is emptied. Mount it anew for each slip. */
export function SlipNoteField({slipId, notes, onChange}: Props): ReactElement {
  const {t, explain} = useWords();
  const note = noteOn({slipNotes: notes}, slipId);
  const [first] = useState(note);
  const others = notes.filter(other => other.slipId !== slipId);
  const wrong = note && noteProblem(note);
  return others.length >= MAX_SLIP_NOTES ? (
    <Text tone="muted">{t('inbox.notesFull', {limit: MAX_SLIP_NOTES})}</Text>
  ) : (
    <Field
      multiline
      autoCapitalize="sentences"
      label={t('inbox.slipNote')}
      hint={t('inbox.slipNoteHint')}
      defaultValue={first}
      error={wrong ? explain(wrong) : undefined}
      onChangeText={text =>
        onChange(cleanNote(text) ? [...others, {slipId, note: text}] : others)
      }
    />
  );
}
