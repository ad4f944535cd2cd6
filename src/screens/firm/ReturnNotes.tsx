import {useMemo, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Column} from '@/components/layout';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';

/** A note is about a whole batch, so it stands once above its slips and not on each. */
export function ReturnNotes({
  slips,
}: {
  slips: readonly Slip[];
}): ReactElement | null {
  const {t} = useWords();
  const notes = useMemo(() => {
    const returned = slips.filter(slip => slip.status === 'returned');
    return [...new Set(returned.flatMap(slip => slip.returnNote ?? []))];
  }, [slips]);
  return notes.length > 0 ? (
    <Column pad={8}>
      {notes.map(note => (
        <Banner
          key={note}
          tone="warning"
          icon="message-text-outline"
          text={t('firm.note', {note})}
        />
      ))}
    </Column>
  ) : null;
}
