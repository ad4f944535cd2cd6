import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Confirm} from '@/components/Dialog';
import {Pending} from '@/components/EmptyState';
import {Fill} from '@/components/layout';
import {Screen, useHeader} from '@/components/Screen';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {problem} from '@/domain/problem';
import {findFiled} from '@/domain/receipts/gallery';
import {refOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {deleteReceipt} from '@/store/receipts';
import {selectBooks} from '@/store/state';
import type {EntryParams} from '../slips/entry/params';
import {NewSlipDialog} from '../slips/NewSlipDialog';
import {captionOf} from './captionOf';
import {StoredReceipt} from './StoredReceipt';

export function ReceiptScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactElement {
  const words = useWords();
  const {t} = words;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const reported = useReported();
  const books = useAppSelector(selectBooks);
  const {id} = route.params;
  const filed = useMemo(() => findFiled(books, id), [books, id]);
  const [asking, setAsking] = useState<'type' | 'delete' | null>(null);
  const name = filed?.receipt.name ?? t('receipts.receipt');
  useHeader(filed ? `${captionOf(filed, words)} · ${name}` : name);
  if (!filed) {
    return <Pending problem={problem('receipts.gone')} />;
  }

  const {receipt, slip, draft} = filed;
  const holder = slip ?? draft;
  const close = () => setAsking(null);
  // In place of this screen, so that Save returns to the receipts that still wait.
  const enter = (params: EntryParams) =>
    navigation.dispatch(StackActions.replace('Entry', params));
  const remove = () =>
    reported(async () => {
      await dispatch(deleteReceipt(receipt));
      toast({text: t('receipts.deleted')});
      navigation.goBack();
    });

  return (
    <Screen
      footer={
        <>
          {!slip && (
            <Button
              kind="outline"
              danger
              title={t('common.delete')}
              onPress={() => setAsking('delete')}
            />
          )}
          <Fill />
          {holder ? (
            <Button
              title={t(slip ? 'receipts.openSlip' : 'receipts.openDraft')}
              onPress={() => enter({open: refOf(holder)})}
            />
          ) : (
            <Button
              icon="plus"
              title={t('receipts.newSlip')}
              onPress={() => setAsking('type')}
            />
          )}
        </>
      }>
      <StoredReceipt receipt={receipt} />
      {asking === 'type' && (
        <NewSlipDialog
          onChoose={start => enter({start: {...start, receiptIds: [id]}})}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Confirm
          danger
          title={t('receipts.deleteTitle')}
          message={t(
            draft ? 'receipts.deleteFromDraft' : 'receipts.deleteMessage',
          )}
          action={t('common.delete')}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </Screen>
  );
}
