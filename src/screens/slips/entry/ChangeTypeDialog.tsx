import type {ReactElement} from 'react';
import {Chip, Chips, ChoiceChips} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import {findSubAccount, postingName} from '@/domain/chart/account';
import {paidSideOf, paymentOf, paymentsFor} from '@/domain/entry/changingType';
import {SLIP_TYPES} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useChart} from '@/store/hooks';
import type {SlipForm} from './form/SlipForm';
import {changePayment, changeType} from './form/slipActions';

interface Props {
  form: SlipForm;
  onClose(): void;
}

export function ChangeTypeDialog({form, onClose}: Props): ReactElement {
  const {t, language} = useWords();
  const chart = useChart();
  const {draft} = form.state;
  const now = paymentOf(chart, draft);
  const paid = t(
    paidSideOf(chart, draft) === 'debit' ? 'entry.receivedIn' : 'entry.paidBy',
  );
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
          {paymentsFor(chart, draft).map(({way, accountId, subId}) => (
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
              onPress={() => {
                onClose();
                changePayment(form, accountId, subId);
              }}
            />
          ))}
        </Chips>
      </Column>
      <ChoiceChips
        label={t('entry.slipType')}
        options={SLIP_TYPES.map(value => ({
          value,
          label: t(`slip.title.${value}`),
        }))}
        value={draft.type}
        onChange={type => {
          onClose();
          changeType(form, type);
        }}
      />
    </Dialog>
  );
}
