import {useState, type ReactElement, type ReactNode} from 'react';
import {useWords} from '@/i18n/useWords';
import {Button} from './Button';
import {Confirm, Dialog} from './Dialog';
import {useAttempt} from './useAttempt';

interface Props {
  title: string;
  /** The verb on the solid button, when it is not Save. */
  action?: string;
  /** Closing would lose something typed, so it asks first. */
  changed: boolean;
  /** Rejects with why the input was refused. */
  onSave(): Promise<unknown>;
  onClose(): void;
  children(form: {save(): void; error: string | undefined}): ReactNode;
}

/** A small form that stays open, with what was typed, until it is stored. */
export function FormDialog({
  title,
  action,
  changed,
  onSave,
  onClose,
  children,
}: Props): ReactElement {
  const {t} = useWords();
  const {run, busy, error} = useAttempt();
  const [asking, setAsking] = useState(false);
  const leave = () => (changed ? setAsking(true) : onClose());
  const save = () =>
    run(async () => {
      await onSave();
      onClose();
    });
  return (
    <Dialog
      title={title}
      onClose={leave}
      footer={
        <>
          <Button kind="outline" title={t('common.cancel')} onPress={leave} />
          <Button
            title={action ?? t('common.save')}
            busy={busy}
            onPress={save}
          />
        </>
      }>
      {children({save, error})}
      {asking && (
        <Confirm
          danger
          title={t('settings.discardTitle')}
          message={t('settings.discardMessage')}
          action={t('settings.discard')}
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </Dialog>
  );
}
