import {useState, type ReactElement} from 'react';
import {Menu} from '@/components/Dialog';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {addLines, freeLineCount} from '@/domain/entry/edits';
import {filledLines} from '@/domain/slips/draft';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {deleteSlip, undoDelete} from '@/store/slips';
import {PastLinesDialog} from '../copy/PastLinesDialog';
import {useSlipActions} from '../copy/useSlipActions';
import {useSlipForm} from './form/context';
import type {Autosave} from './form/useAutosave';
import type {EntryParams} from './params';

interface Props {
  saved: Slip | undefined;
  autosave: Autosave;
  leave(): void;
  show(params: EntryParams): void;
  open: boolean;
  onClose(): void;
}

export function SlipMenu({
  saved,
  autosave,
  leave,
  show,
  open,
  onClose,
}: Props): ReactElement | null {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const reported = useReported();
  const toast = useToast();
  const form = useSlipForm();
  const actionsFor = useSlipActions(start => show({start}));
  const [pastLines, setPastLines] = useState(false);
  const {draft} = form.state;
  const room = freeLineCount(draft);

  const remove = () =>
    reported(async () => {
      const deleted = await autosave.finish(() =>
        dispatch(deleteSlip(saved ?? draft)),
      );
      // What was typed in the last moment has not been stored yet, and Undo brings that back too.
      const all = deleted.slip ? deleted : {draft};
      toast({
        text: t('slip.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => reported(() => dispatch(undoDelete(all))),
        },
      });
      leave();
    });

  if (pastLines) {
    return (
      <PastLinesDialog
        type={draft.type}
        room={room}
        onAdd={lines =>
          form.edit(now => addLines(now, lines), {
            line: filledLines(draft).length,
            field: 'amount',
          })
        }
        onClose={() => setPastLines(false)}
      />
    );
  }
  return open ? (
    <Menu
      title={t(`slip.title.${draft.type}`)}
      onClose={onClose}
      items={[
        !form.readOnly &&
          room > 0 && {
            icon: 'playlist-plus',
            label: t('entry.addPastLines'),
            onPress: () => {
              // A half-typed account takes a line too.
              form.edit(now => now);
              setPastLines(true);
            },
          },
        ...(saved ? actionsFor(saved) : []),
        !form.readOnly && {
          icon: 'delete-outline',
          danger: true,
          label: t('common.delete'),
          onPress: remove,
        },
      ]}
    />
  ) : null;
}
