import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {Field} from '@/components/Field';
import type {ChoiceDraft, ChoiceSettings} from '@/domain/guided/choiceDrafts';
import {TAX_CATEGORIES} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {AccountField} from './AccountField';
import type {Editing} from './editing';

const PRINTING = ['label', 'other', 'nothing'] as const;
type Printing = (typeof PRINTING)[number];

const printingOf = ({prints}: ChoiceSettings): Printing =>
  prints === undefined ? 'label' : prints ? 'other' : 'nothing';

interface Props extends Pick<Editing, 'accounts' | 'english'> {
  choice: ChoiceDraft;
  onChange(settings: Partial<ChoiceSettings>): void;
  onClose(): void;
}

/** What one choice sets on the line, and what it prints. Each change goes straight into the draft. */
export function ChoiceDialog({
  choice: {label, settings},
  accounts,
  english,
  onChange,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const [printing, setPrinting] = useState(printingOf(settings));
  const unchanged = {value: undefined, label: t('template.choice.unchanged')};
  return (
    <Dialog
      title={t('template.choice.title', {label})}
      onClose={onClose}
      footer={<Button title={t('template.choice.done')} onPress={onClose} />}>
      <OptionChips<ChoiceSettings['taxCategory']>
        label={t('template.choice.tax')}
        options={[
          unchanged,
          ...TAX_CATEGORIES.map(value => ({
            value,
            label: t(`slip.tax.${value}`),
          })),
        ]}
        value={settings.taxCategory}
        onChange={taxCategory => onChange({taxCategory})}
      />
      <AccountField
        label={t('template.choice.account')}
        placeholder={t('template.choice.unchanged')}
        accounts={accounts}
        accountId={settings.accountId}
        onChoose={accountId => onChange({accountId})}
        onClear={() => onChange({accountId: undefined})}
      />
      <OptionChips<ChoiceSettings['noInvoice']>
        label={t('template.choice.invoice')}
        options={[
          unchanged,
          {value: true, label: t('guided.noInvoice')},
          {value: false, label: t('guided.hasInvoice')},
        ]}
        value={settings.noInvoice}
        onChange={noInvoice => onChange({noInvoice})}
      />
      <OptionChips
        label={t('template.choice.prints')}
        options={PRINTING.map(value => ({
          value,
          label: t(`template.choice.printing.${value}`),
        }))}
        value={printing}
        onChange={next => {
          if (next !== printing) {
            setPrinting(next);
            onChange({
              prints: {label: undefined, other: label, nothing: ''}[next],
            });
          }
        }}
      />
      {printing === 'other' && (
        <Field
          label={t('template.choice.otherWords')}
          defaultValue={settings.prints}
          onChangeText={prints => onChange({prints})}
        />
      )}
      {english && (
        <Field
          label={t('template.choice.englishLabel')}
          defaultValue={settings.englishLabel}
          onChangeText={englishLabel => onChange({englishLabel})}
        />
      )}
    </Dialog>
  );
}
