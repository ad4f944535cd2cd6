import {useState, type ReactElement} from 'react';
import {Menu} from '@/components/Dialog';
import {useReported} from '@/components/useAttempt';
import {freeLineCount} from '@/domain/entry/edits';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {deleteSlip} from '@/store/slips';
import {PastLinesDialog} from '../copy/PastLinesDialog';
import {useSlipActions} from '../copy/useSlipActions';
import {useOfferUndo} from '../list/useOfferUndo';
import {ChangeTypeDialog} from './ChangeTypeDialog';
import {useSlipForm} from './form/context';
import {addPastLines, finishTyping} from './form/lineActions';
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
  const offerUndo = useOfferUndo();
  const form = useSlipForm();
  const actionsFor = useSlipActions(start => show({start}));
  const [pastLines, setPastLines] = useState(false);
  const [changing, setChanging] = useState(false);
  const {draft} = form.state;
  const room = freeLineCount(draft);

  const remove = () =>
    reported(async () => {
      const deleted = await autosave.finish(() =>
        dispatch(deleteSlip(saved ?? draft)),
      );
      // What was typed in the last moment has not been stored yet, and Undo brings that back too.
      offerUndo(deleted.slip ? deleted : {draft: form.draftToKeep()});
      leave();
    });

  if (changing) {
    return (
      <ChangeTypeDialog
        form={form}
        saved={saved}
        onClose={() => setChanging(false)}
      />
    );
  }
  if (pastLines) {
    return (
      <PastLinesDialog
        type={draft.type}
        room={room}
        onAdd={lines => addPastLines(form, lines)}
        onClose={() => setPastLines(false)}
      />
    );
  }
  return open ? (
    <Menu
      title={t(`slip.title.${draft.type}`)}
      onClose={onClose}
      items={[
        !form.readOnly && {
          icon: 'swap-horizontal',
          label: t('entry.changeType'),
          onPress: () => {
            finishTyping(form);
            setChanging(true);
          },
        },
        !form.readOnly &&
          room > 0 && {
            icon: 'playlist-plus',
            label: t('entry.addPastLines'),
            onPress: () => {
              finishTyping(form);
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
