import {useState, type ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {Confirm} from '@/components/Dialog';
import {Field} from '@/components/Field';
import {Card, Row} from '@/components/layout';
import {Heading} from '@/components/Text';
import {promptOf} from '@/domain/guided/template';
import type {CheckDraft} from '@/domain/guided/templateDraft';
import {changeCheck, removeCheck} from '@/domain/guided/templateEdits';
import {checkProblems} from '@/domain/guided/templateProblems';
import {useWords} from '@/i18n/useWords';
import {AccountField} from './AccountField';
import {ConditionField} from './ConditionField';
import type {Editing} from './editing';
import {Problems} from './Problems';

/** A limit on the amount, or on the amount for each head or item. */
export function CheckCard({
  draft,
  content,
  accounts,
  english,
  errorsOf,
  edit,
  index,
}: Editing & {index: number}): ReactElement {
  const {t, language} = useWords();
  const [removing, setRemoving] = useState(false);
  const check = draft.checks[index];
  const number = index + 1;
  const title = t('template.check.title', {number});
  const change = (fields: Partial<CheckDraft>) =>
    edit(old => changeCheck(old, check.key, fields));
  const remove = () => edit(old => removeCheck(old, check.key));
  const divisors = draft.questions.flatMap(({key, kind}, at) => {
    const question = promptOf(content.questions[at], language);
    return kind === 'number'
      ? {value: key, label: t('template.dividedBy', {question})}
      : [];
  });
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Heading grow>{title}</Heading>
        <IconButton
          icon="delete-outline"
          tone="danger"
          label={t('template.check.remove', {number})}
          onPress={check.message ? () => setRemoving(true) : remove}
        />
      </Row>
      <OptionChips<string | undefined>
        label={t('template.check.of')}
        options={[
          {value: undefined, label: t('template.check.amount')},
          ...divisors,
        ]}
        value={check.per}
        onChange={per => change({per})}
      />
      <Row align="flex-end">
        <Field
          grow
          label={t('template.check.limit')}
          inputMode="numeric"
          defaultValue={check.limit}
          onChangeText={limit => change({limit})}
        />
        <OptionChips
          hideLabel
          label={t('template.check.comparison')}
          options={[
            {value: false, label: t('template.check.above')},
            {value: true, label: t('template.check.from')},
          ]}
          value={check.inclusive}
          onChange={inclusive => change({inclusive})}
        />
      </Row>
      <Field
        label={t('template.check.message')}
        defaultValue={check.message}
        onChangeText={message => change({message})}
      />
      {english && (
        <Field
          label={t('template.check.englishMessage')}
          defaultValue={check.englishMessage}
          onChangeText={englishMessage => change({englishMessage})}
        />
      )}
      <AccountField
        label={t('template.check.account')}
        placeholder={t('template.check.noAccount')}
        accounts={accounts}
        accountId={check.accountId}
        onChoose={accountId => change({accountId})}
        onClear={() => change({accountId: undefined})}
      />
      <ConditionField
        draft={draft}
        content={content}
        label={t('template.check.onlyIf')}
        among={draft.questions.length}
        when={check.when}
        onChange={when => change({when})}
      />
      <Problems of={errorsOf(checkProblems(content, number))} />
      {removing && (
        <Confirm
          danger
          title={t('template.check.removeTitle', {number})}
          message={check.message}
          action={t('common.delete')}
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}
