import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {MOST_COPIES} from '@/domain/copying/copies';
import {refOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {CopySeveralDialog} from '../copy/CopySeveralDialog';

/** By id. It outlasts a change of month or search. */
export type Selection = ReadonlyMap<string, Slip>;

interface Props {
  selection: Selection;
  /** What "Select all" adds. */
  listed: readonly Slip[];
  onChange(selection: Selection | null): void;
}

export function SelectionBar({
  selection,
  listed,
  onChange,
}: Props): ReactElement {
  const {t} = useWords();
  const toast = useToast();
  const navigation = useNavigation();
  const [copying, setCopying] = useState(false);
  const sources = useMemo(() => [...selection.values()], [selection]);
  const withinLimit = (n: number, go: () => void) =>
    n > MOST_COPIES
      ? toast({
          text: t('copy.problem.tooMany', {limit: MOST_COPIES}),
          failed: true,
        })
      : go();
  const selectAll = () =>
    onChange(new Map([...sources, ...listed].map(slip => [slip.id, slip])));
  return (
    <>
      <Text bold grow aria-live="polite">
        {t('copy.several.selected', {n: selection.size})}
      </Text>
      <Button
        kind="clear"
        title={t('copy.several.all')}
        onPress={() => withinLimit(listed.length, selectAll)}
      />
      <Button
        title={t('copy.several.copy')}
        disabled={selection.size === 0}
        onPress={() => withinLimit(selection.size, () => setCopying(true))}
      />
      {copying && (
        <CopySeveralDialog
          sources={sources}
          onClose={() => setCopying(false)}
          onMade={drafts => {
            const [open, ...next] = drafts.map(refOf);
            onChange(null);
            navigation.navigate('Entry', {open, next});
          }}
        />
      )}
    </>
  );
}
