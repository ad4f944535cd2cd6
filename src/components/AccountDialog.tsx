import {useState, type ReactElement} from 'react';
import {
  CATEGORIES,
  accountName,
  type Account,
  type Category,
  type Role,
} from '@/domain/chart/account';
import {ROLES_BY_CATEGORY, newAccount} from '@/domain/chart/editing';
import {TAX_CATEGORIES} from '@/domain/tax';
import {useWords} from '@/i18n/useWords';
import {ChoiceChips} from './Chip';
import {ErrorText, Field} from './Field';
import {FormDialog} from './FormDialog';

interface Props {
  /** One of `accounts` to edit, or a new one to fill in. */
  account: Account;
  accounts: readonly Account[];
  /** Rejects with why the account was refused. */
  onSave(account: Account): Promise<unknown>;
  onClose(): void;
}

export function AccountDialog({
  account: first,
  accounts,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t, language} = useWords();
  const [account, setAccount] = useState(first);
  const [isNew] = useState(!accounts.some(other => other.id === first.id));
  const [typedCode, setTypedCode] = useState<string>();
  const shownName = accountName(first, language);
  const change = (fields: Partial<Account>) =>
    setAccount({...account, ...fields});
  const changeKind = (category: Category, role: Role) => {
    const {code, defaultTax} = newAccount(accounts, category, role);
    change({category, role, code, defaultTax});
  };
  const roles = ROLES_BY_CATEGORY[account.category];
  return (
    <FormDialog
      title={t(isNew ? 'chart.newAccount' : 'chart.editAccount')}
      action={isNew ? t('common.add') : undefined}
      changed={
        account.name !== first.name ||
        account.reading !== first.reading ||
        typedCode !== undefined
      }
      onSave={() => onSave({...account, code: typedCode ?? account.code})}
      onClose={onClose}>
      {({save, error}) => (
        <>
          {error && <ErrorText>{error}</ErrorText>}
          <Field
            label={t('chart.name')}
            defaultValue={shownName}
            onChangeText={name =>
              change({name: name === shownName ? first.name : name})
            }
            onSubmitEditing={save}
          />
          <Field
            label={t('chart.reading')}
            defaultValue={first.reading}
            onChangeText={reading => change({reading})}
          />
          {isNew && (
            <ChoiceChips
              label={t('chart.categoryLabel')}
              options={CATEGORIES.map(value => ({
                value,
                label: t(`chart.category.${value}`),
              }))}
              value={account.category}
              onChange={category => changeKind(category, 'other')}
            />
          )}
          {isNew && roles.length > 1 && (
            <ChoiceChips
              label={t('chart.roleLabel')}
              options={roles.map(value => ({
                value,
                label: t(`chart.role.${value}`),
              }))}
              value={account.role}
              onChange={role => changeKind(account.category, role)}
            />
          )}
          <ChoiceChips
            label={t('chart.defaultTax')}
            options={TAX_CATEGORIES.map(value => ({
              value,
              label: t(`slip.tax.${value}`),
            }))}
            value={account.defaultTax}
            onChange={defaultTax => change({defaultTax})}
          />
          <Field
            key={account.code}
            label={t('chart.code')}
            defaultValue={typedCode ?? account.code}
            onChangeText={setTypedCode}
          />
        </>
      )}
    </FormDialog>
  );
}
