import type {ReactElement} from 'react';
import {Menu} from '@/components/Dialog';
import {totalDifference} from '@/domain/entry/amounts';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from './form/context';
import {dropReceiptTotal} from './form/slipActions';
import type {Saving} from './form/useSaving';
import {differenceText} from './useSlipNotices';

/** Asked when Save would store lines that do not add up to the total that the user typed. */
export function TotalDiffers({
  saving: {differing, dismiss, save},
}: {
  saving: Saving;
}): ReactElement | null {
  const words = useWords();
  const {t} = words;
  const form = useSlipForm();
  return (
    differing && (
      <Menu
        title={differenceText(words, totalDifference(form.state.draft) ?? 0)}
        onClose={dismiss}
        items={[
          {
            icon: 'pencil-outline',
            label: t('entry.correctLines'),
            onPress: () => form.refocus(),
          },
          {
            icon: 'content-save-outline',
            label: t('entry.saveAsItIs'),
            onPress: () => {
              dropReceiptTotal(form);
              save(differing);
            },
          },
        ]}
      />
    )
  );
}
