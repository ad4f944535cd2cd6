import {useCallback, useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {copyLine, lineFits} from '@/domain/copying/copies';
import type {DraftLine} from '@/domain/slips/draft';
import type {Slip, SlipLine, SlipType} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {SlipFinder} from './SlipFinder';
import {SlipPreview, type LineSelection} from './SlipPreview';

interface Props {
  type: SlipType;
  /** How many lines the open slip still has free. */
  room: number;
  /** The chosen lines, with new ids. */
  onAdd(lines: DraftLine[]): void;
  onClose(): void;
}

export function PastLinesDialog({
  type,
  room,
  onAdd,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const chart = useChart();
  const [ticked, setTicked] = useState<{slip: Slip; lines: SlipLine[]}>();
  const fits = useCallback(
    (line: SlipLine) => lineFits(chart, type, line),
    [chart, type],
  );
  const anyFits = useCallback((slip: Slip) => slip.lines.some(fits), [fits]);
  /** Until the user ticks, as many as fit. */
  const chosenOf = (slip: Slip) =>
    ticked?.slip === slip
      ? ticked.lines
      : slip.lines.filter(fits).slice(0, room);

  function choiceFor(slip: Slip, line: SlipLine): LineSelection {
    const chosen = chosenOf(slip);
    const checked = chosen.includes(line);
    return {
      checked,
      disabled: !fits(line) || (!checked && chosen.length >= room),
      note: fits(line) ? undefined : t('copy.lines.noFit'),
      toggle: () =>
        setTicked({
          slip,
          lines: slip.lines.filter(each =>
            each === line ? !checked : chosen.includes(each),
          ),
        }),
    };
  }

  return (
    <SlipFinder
      title={t('copy.lines.title')}
      only={anyFits}
      renderPreview={slip => (
        <SlipPreview slip={slip} choiceFor={line => choiceFor(slip, line)} />
      )}
      renderAction={slip => (
        <>
          <Text size="small" tone="muted">
            {t('copy.lines.room', {n: room})}
          </Text>
          <Button
            icon="playlist-plus"
            title={t('copy.lines.add', {n: chosenOf(slip).length})}
            disabled={chosenOf(slip).length === 0}
            onPress={() => {
              onClose();
              onAdd(chosenOf(slip).map(copyLine));
            }}
          />
        </>
      )}
      onClose={onClose}
    />
  );
}
