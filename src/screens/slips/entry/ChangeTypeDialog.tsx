import type {ReactElement} from 'react';
import {Chip, Chips, OptionChips} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {findSubAccount, postingName} from '@/domain/chart/account';
import {
  accountsReplaced,
  paidSideOf,
  paymentOf,
  paymentsFor,
} from '@/domain/entry/changingType';
import {numberFor} from '@/domain/slips/numbering';
import {SLIP_TYPES, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import type {SlipForm} from './form/SlipForm';
import {changePayment, changeType} from './form/slipActions';

interface Props {
  form: SlipForm;
  saved: Slip | undefined;
  onClose(): void;
}

export function ChangeTypeDialog({form, saved, onClose}: Props): ReactElement {
  const {t, language} = useWords();
  const chart = useChart();
  const toast = useToast();
  const {draft} = form.state;
  const now = paymentOf(chart, draft);
  const paid = t(
    paidSideOf(chart, draft) === 'debit' ? 'entry.receivedIn' : 'entry.paidBy',
  );
  const change = (action: () => void, namesReplaced = false) => {
    onClose();
    action();
    const {type, date} = form.state.draft;
    if (type !== draft.type) {
      const number = numberFor(form.books(), type, date, saved);
      const title = t(`slip.title.${type}`);
      const names = accountsReplaced(draft, form.state.draft)
        .map(id => postingName(chart, id, null, language))
        .join(' / ');
      const words =
        namesReplaced && names ? 'entry.typeReplaced' : 'entry.typeChanged';
      toast({text: t(words, {title, number, names})});
    }
  };
  return (
    <Dialog title={t('entry.changeType')} onClose={onClose}>
      <Text size="small" tone="muted">
        {t('entry.changeTypeHint')}
      </Text>
      <Column gap={2} role="radiogroup" aria-label={paid}>
        <Text size="small" tone="muted" bold>
          {paid}
        </Text>
        <Chips>
          {paymentsFor(form.books(), draft).map(({way, accountId, subId}) => (
            <Chip
              key={`${accountId}${subId}`}
              label={
                findSubAccount(chart, subId)?.name ??
                (way
                  ? t(`entry.way.${way}`)
                  : postingName(chart, accountId, null, language))
              }
              selected={
                accountId === now.accountId && (!subId || subId === now.subId)
              }
              onPress={() =>
                change(() => changePayment(form, accountId, subId))
              }
            />
          ))}
        </Chips>
      </Column>
      <OptionChips
        label={t('entry.slipType')}
        options={SLIP_TYPES.map(value => ({
          value,
          label: t(`slip.title.${value}`),
        }))}
        value={draft.type}
        onChange={type => change(() => changeType(form, type), true)}
      />
    </Dialog>
  );
}
