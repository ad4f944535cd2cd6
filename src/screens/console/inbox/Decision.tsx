import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Confirm} from '@/components/Dialog';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import {useLeaveGuard} from '@/components/useLeaveGuard';
import type {BatchSummary} from '@/domain/api/batch';
import {problemOf} from '@/domain/problem';
import type {SlipNotes} from '@/domain/review/slipNotes';
import {useWords} from '@/i18n/useWords';
import {useGetFirmApi} from '@/store/sessionHooks';
import {ReturnDialog} from './ReturnDialog';

interface Props {
  id: string;
  slipNotes: SlipNotes;
  /** A colleague was first, so the batch must be read again. */
  onOvertaken(): void;
}

/** Accept and Return for a batch that waits; either one leads back to the inbox. */
export function Decision({id, slipNotes, onOvertaken}: Props): ReactElement {
  const {t, explain} = useWords();
  const getApi = useGetFirmApi();
  const toast = useToast();
  const {run, busy, error} = useAttempt();
  const [dialog, setDialog] = useState<'accept' | 'return' | null>(null);
  const [note, setNote] = useState('');
  const written = !!note.trim() || slipNotes.length > 0;
  const {question, leave} = useLeaveGuard(written, t('inbox.noteUnsent'));

  async function decide(answer: Promise<BatchSummary>) {
    try {
      const accepted = (await answer).status === 'accepted';
      toast({text: t(`inbox.decided.${accepted ? 'accepted' : 'returned'}`)});
      setDialog(null);
      leave();
    } catch (failure) {
      if (problemOf(failure).code !== 'api.alreadyDecided') {
        throw failure;
      }
      toast({text: explain(failure), failed: true});
      onOvertaken();
    }
  }

  return (
    <Column gap={4} grow>
      {error && <Banner tone="danger" text={error} />}
      <Row justify="flex-end">
        {slipNotes.length > 0 && (
          <Text grow size="small" tone="danger">
            {t('inbox.notedSlips', {n: slipNotes.length})}
          </Text>
        )}
        <Button
          kind="outline"
          danger
          icon="undo-variant"
          title={t('inbox.return')}
          onPress={() => setDialog('return')}
        />
        <Button
          icon="check"
          title={t('inbox.accept')}
          busy={busy}
          onPress={() => setDialog('accept')}
        />
      </Row>
      {dialog === 'accept' && (
        <Confirm
          title={t('inbox.acceptTitle')}
          message={t(
            written ? 'inbox.acceptDropsNotes' : 'inbox.acceptMessage',
          )}
          action={t('inbox.accept')}
          onConfirm={() => run(() => decide(getApi().acceptBatch(id)))}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'return' && (
        <ReturnDialog
          note={note}
          slipNoteCount={slipNotes.length}
          onReturn={typed => decide(getApi().returnBatch(id, typed, slipNotes))}
          onClose={typed => {
            setNote(typed);
            setDialog(null);
          }}
        />
      )}
      {question}
    </Column>
  );
}
