import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import {formatDay, localDay} from '@/domain/calendar';
import {stateOf, type Filed} from '@/domain/receipts/gallery';
import type {Receipt} from '@/domain/receipts/receipt';
import {useWords, type Words} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {dropReceipt, keepReceipt, type Imported} from '@/store/receipts';

function whereIs(existing: Filed, {t, language}: Words): string {
  const {receipt, slip, draft} = existing;
  const date = (slip ?? draft)?.date ?? localDay(new Date(receipt.capturedAt));
  return t(`receipts.duplicateOn.${stateOf(existing)}`, {
    day: formatDay(date, language),
    type: slip && t(`slip.title.${slip.type}`),
    number: slip?.number,
  });
}

/** The files that did not go in, and why. `onClose` gets all that did, with the duplicates added anyway. */
export function ImportReport({
  added,
  refused,
  duplicates,
  onClose,
}: Imported & {onClose(added: Receipt[]): void}): ReactElement {
  const words = useWords();
  const {t, explain} = words;
  const dispatch = useAppDispatch();
  const {run, error} = useAttempt();
  const [kept, setKept] = useState<Receipt[]>([]);
  const waiting = duplicates.filter(({staged}) => !kept.includes(staged));
  const allAdded = [...added, ...kept];

  const keep = (staged: Receipt) =>
    run(async () => {
      await dispatch(keepReceipt(staged));
      setKept([...kept, staged]);
      if (refused.length + waiting.length === 1) {
        onClose([...allAdded, staged]);
      }
    });
  // Through `run`, so that a file is never dropped while its record is being written.
  const close = () =>
    run(() => {
      waiting.forEach(({staged}) => dispatch(dropReceipt(staged)));
      onClose(allAdded);
    });

  return (
    <Dialog
      title={t('receipts.refused', {number: refused.length + waiting.length})}
      onClose={close}
      footer={<Button title={t('common.done')} onPress={close} />}>
      {error && <Banner tone="danger" text={error} />}
      {waiting.map(({staged, existing}) => (
        <Row key={staged.id}>
          <Column grow gap={0}>
            <Text bold>{staged.name}</Text>
            <Text tone="warning">{whereIs(existing, words)}</Text>
          </Column>
          <Button
            kind="outline"
            title={t('receipts.addAnyway')}
            onPress={() => keep(staged)}
          />
        </Row>
      ))}
      {waiting.length > 0 && (
        <Text tone="muted">{t('receipts.duplicateWarning')}</Text>
      )}
      {refused.map(({name, problem}, index) => (
        <Column key={index} gap={0}>
          <Text bold>{name}</Text>
          <Text tone="danger">{explain(problem)}</Text>
        </Column>
      ))}
      {allAdded.length > 0 && (
        <Banner
          tone="success"
          text={t('receipts.added', {number: allAdded.length})}
        />
      )}
    </Dialog>
  );
}
