import {memo} from 'react';
import {Chip} from '@/components/Chip';
import {isTaxedPurchase} from '@/domain/slips/lineTax';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import {useFormPart, useSlipForm} from '../form/context';
import {markNoInvoice} from '../form/lineActions';

/** One tap marks a taxed purchase as having no qualified invoice, and another takes the mark off. */
export const NoInvoiceChip = memo(function NoInvoice({line}: {line: number}) {
  const {t} = useWords();
  const form = useSlipForm();
  const chart = useChart();
  const marked = useFormPart(({draft}) =>
    draft.lines[line] && isTaxedPurchase(chart, draft.lines[line])
      ? !!draft.lines[line].noInvoice
      : undefined,
  );
  return marked === undefined ? null : (
    <Chip
      icon={marked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      label={t('entry.noInvoice')}
      selected={marked}
      onPress={() => markNoInvoice(form, line, !marked)}
    />
  );
});
