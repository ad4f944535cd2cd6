import type {ReactElement} from 'react';
import {Column} from '@/components/layout';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {useAppSelector} from '@/store/hooks';

/** The only part of the tab that redraws as bytes move. */
export function TransferBar(): ReactElement | null {
  const {t} = useWords();
  const transfer = useAppSelector(state => state.firm.transfer);
  if (!transfer?.total) {
    return null;
  }
  const {done, total} = transfer;
  const label = t('firm.progress', {done: Math.floor(done), total});
  return (
    <Column gap={4}>
      <ProgressBar done={done / total} label={label} />
      <Text size="small" tone="muted">
        {label}
      </Text>
    </Column>
  );
}
