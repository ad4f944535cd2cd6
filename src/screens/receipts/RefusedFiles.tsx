import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import type {Imported} from '@/store/receipts';

export function RefusedFiles({
  added,
  refused,
  onClose,
}: Imported & {onClose(): void}): ReactElement {
  const {t, explain} = useWords();
  return (
    <Dialog
      title={t('receipts.refused', {number: refused.length})}
      onClose={onClose}
      footer={<Button title={t('common.done')} onPress={onClose} />}>
      {refused.map(({name, problem}, index) => (
        <Column key={index} gap={0}>
          <Text bold>{name}</Text>
          <Text tone="danger">{explain(problem)}</Text>
        </Column>
      ))}
      {added.length > 0 && (
        <Banner
          tone="success"
          text={t('receipts.added', {number: added.length})}
        />
      )}
    </Dialog>
  );
}
