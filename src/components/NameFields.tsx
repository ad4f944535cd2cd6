import {useRef, useState, type ReactElement} from 'react';
import type {TypedName} from '@/domain/search/searchAids';
import {TypedReadings} from '@/domain/search/typedReadings';
import {useWords} from '@/i18n/useWords';
import {Field} from './Field';
import {Row} from './layout';

interface Props {
  /** Of the name's own field. */
  label: string;
  hint?: string;
  value: TypedName;
  onChange(value: TypedName): void;
  onSubmit(): void;
}

export const isSameName = (a: TypedName, b: TypedName): boolean =>
  a.text === b.text &&
  (a.reading ?? '') === (b.reading ?? '') &&
  (a.shortCode ?? '') === (b.shortCode ?? '');

/** A name, its reading and its short code. The reading follows the kana typed for the name, until the user edits it. */
export function NameFields({
  label,
  hint,
  value,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const {t} = useWords();
  const [first] = useState(value);
  const [readings] = useState(
    () => new TypedReadings(first.text, first.reading),
  );
  const [filledIn, setFilledIn] = useState(first.reading ?? '');
  const edited = useRef(false);
  const lastText = useRef(first.text);
  const changeText = (text: string) => {
    readings.follow(lastText.current, text);
    lastText.current = text;
    if (edited.current) {
      onChange({...value, text});
    } else {
      const reading = readings.of(text);
      setFilledIn(reading);
      onChange({...value, text, reading});
    }
  };
  return (
    <>
      <Field
        label={label}
        hint={hint}
        defaultValue={first.text}
        onChangeText={changeText}
        onSubmitEditing={onSubmit}
      />
      <Row align="flex-start" gap={12}>
        <Field
          grow
          key={filledIn}
          label={t('chart.reading')}
          defaultValue={filledIn}
          onChangeText={reading => {
            edited.current = true;
            onChange({...value, reading});
          }}
          onSubmitEditing={onSubmit}
        />
        <Field
          grow
          label={t('chart.shortCode')}
          placeholder={t('chart.optional')}
          defaultValue={first.shortCode}
          onChangeText={shortCode => onChange({...value, shortCode})}
          onSubmitEditing={onSubmit}
        />
      </Row>
    </>
  );
}
