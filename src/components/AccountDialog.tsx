import {useState, type ReactElement} from 'react';
import type {Day} from '@/domain/calendar';
import {
  accountName,
  type Account,
  type Category,
  type Role,
} from '@/domain/chart/account';
import {ROLES_BY_CATEGORY, newAccount} from '@/domain/chart/editing';
import {Refusal} from '@/domain/problem';
import type {TypedName} from '@/domain/search/searchAids';
import {TAX_CATEGORIES, categoriesOn, type TaxCategory} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {CategoryQuestion} from './CategoryQuestion';
import {OptionChips} from './Chip';
import {ErrorText, Field} from './Field';
import {FormDialog} from './FormDialog';
import {NameFields, isSameName} from './NameFields';

interface Props {
  /** One of `accounts` to edit, or a new one to fill in. */
  account: Account;
  accounts: readonly Account[];
  /** The place that a new account is for settles its category and role. Otherwise the user is asked, and nothing is preset. */
  kindSettled?: boolean;
  /** Limits the tax categories to those on offer that day. */
  today?: Day;
  /** Rejects with why the account was refused. */
  onSave(account: Account): Promise<unknown>;
  onClose(): void;
}

interface Kind {
  category: Category;
  role: Role;
}

export function AccountDialog({
  account: first,
  accounts,
  kindSettled,
  today,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t, language} = useWords();
  const [isNew] = useState(!accounts.some(other => other.id === first.id));
  const firstName = {
    text: accountName(first, language),
    reading: first.reading,
    shortCode: first.shortCode,
  };
  const [name, setName] = useState<TypedName>(firstName);
  const [chosenKind, setKind] = useState<Kind>();
  const [chosenTax, setTax] = useState<TaxCategory>();
  const [typedCode, setTypedCode] = useState<string>();

  const kind = chosenKind ?? (isNew && !kindSettled ? undefined : first);
  const usual = kind && newAccount(accounts, kind.category, kind.role);
  const code = (isNew && usual?.code) || first.code;
  const recategorised = usual && (isNew || usual.category !== first.category);
  const defaultTax = chosenTax ?? (recategorised ? usual : first).defaultTax;
  const roles = kind && !kindSettled ? ROLES_BY_CATEGORY[kind.category] : [];
  const taxes = new Set([
    ...(today ? categoriesOn(today) : TAX_CATEGORIES),
    defaultTax,
  ]);

  const store = async () => {
    if (!kind) {
      throw new Refusal('chart.categoryMissing');
    }
    await onSave({
      ...first,
      name: name.text === firstName.text ? first.name : name.text,
      reading: name.reading ?? '',
      shortCode: name.shortCode,
      category: kind.category,
      role: kind.role,
      defaultTax,
      code: typedCode ?? code,
    });
  };
  return (
    <FormDialog
      title={t(isNew ? 'chart.newAccount' : 'chart.editAccount')}
      action={isNew ? t('common.add') : undefined}
      changed={!isSameName(name, firstName) || typedCode !== undefined}
      onSave={store}
      onClose={onClose}>
      {({save, error}) => (
        <>
          {error && <ErrorText>{error}</ErrorText>}
          <NameFields
            label={t('chart.name')}
            value={name}
            onChange={setName}
            onSubmit={save}
          />
          {!kindSettled && (
            <CategoryQuestion
              value={kind?.category}
              onChange={category =>
                setKind({
                  category,
                  role: category === first.category ? first.role : 'other',
                })
              }
            />
          )}
          {kind && roles.length > 1 && (
            <OptionChips
              label={t('chart.roleLabel')}
              options={roles.map(value => ({
                value,
                label: t(`chart.role.${value}`),
              }))}
              value={kind.role}
              onChange={role => setKind({category: kind.category, role})}
            />
          )}
          {kind && (
            <>
              <OptionChips
                label={t('chart.defaultTax')}
                options={[...taxes].map(value => ({
                  value,
                  label: t(`slip.tax.${value}`),
                }))}
                value={defaultTax}
                onChange={setTax}
              />
              <Field
                key={code}
                label={t('chart.code')}
                defaultValue={typedCode ?? code}
                onChangeText={setTypedCode}
              />
            </>
          )}
        </>
      )}
    </FormDialog>
  );
}
