import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {MOST_ROWS} from '@/domain/copyGrid/building';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';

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
  const sources = [...selection.values()];
  const withinLimit = (n: number, go: () => void) =>
    n > MOST_ROWS
      ? toast({
          text: t('copy.problem.tooMany', {limit: MOST_ROWS}),
          failed: true,
        })
      : go();
  const selectAll = () =>
    onChange(new Map([...sources, ...listed].map(slip => [slip.id, slip])));
  const copy = () => {
    onChange(null);
    navigation.navigate('CopyGrid', {start: {sources}});
  };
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
        onPress={() => withinLimit(selection.size, copy)}
      />
    </>
  );
}
