import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import type {Draft} from '@/domain/slips/draft';
import {useWords} from '@/i18n/useWords';
import {SlipFinder} from './SlipFinder';
import {SlipPreview} from './SlipPreview';
import {useCopy} from './useSlipActions';

interface Props {
  onCopy(draft: Draft): void;
  onClose(): void;
}

export function CopyPastDialog({onCopy, onClose}: Props): ReactElement {
  const {t} = useWords();
  const copy = useCopy();
  return (
    <SlipFinder
      title={t('newSlip.copyPast')}
      renderPreview={slip => <SlipPreview slip={slip} />}
      renderAction={slip => (
        <Button
          icon="content-copy"
          title={t('copy.copyThis')}
          onPress={() => {
            onClose();
            onCopy(copy(slip));
          }}
        />
      )}
      onClose={onClose}
    />
  );
}
