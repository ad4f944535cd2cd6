import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {Field} from '@/components/Field';
import {Card, Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {
  REQUIREMENTS,
  accountProblems,
  type TemplateDraft,
} from '@/domain/guided/templateDraft';
import {
  nameProblems,
  requirementProblems,
} from '@/domain/guided/templateProblems';
import {useWords} from '@/i18n/useWords';
import {AccountField} from './AccountField';
import type {Editing} from './editing';
import {FieldPair} from './FieldPair';
import {Problems} from './Problems';

/** The template's account and name, and when it is required. */
export function AboutCard({
  draft,
  content,
  accounts,
  english,
  errorsOf,
  edit,
  onShowEnglish,
}: Editing & {onShowEnglish(): void}): ReactElement {
  const {t} = useWords();
  const change = (fields: Partial<TemplateDraft>) =>
    edit(old => ({...old, ...fields}));
  return (
    <Card>
      <AccountField
        label={t('template.account')}
        placeholder={t('template.chooseAccount')}
        accounts={accounts}
        accountId={draft.accountId}
        onChoose={accountId => change({accountId})}
      />
      <Problems of={errorsOf(accountProblems(draft))} />
      <FieldPair
        first={{
          label: t('template.name'),
          hint: t('template.nameHint'),
          defaultValue: draft.name,
          error: errorsOf(nameProblems(content))[0],
          onChangeText: name => change({name}),
        }}
        english={
          english && {
            label: t('template.englishName'),
            defaultValue: draft.englishName,
            onChangeText: englishName => change({englishName}),
          }
        }
      />
      <Column gap={4}>
        <OptionChips
          label={t('template.required.label')}
          options={REQUIREMENTS.map(value => ({
            value,
            label: t(`template.required.${value}`),
          }))}
          value={draft.required}
          onChange={required => change({required})}
        />
        {draft.required === 'fromAmount' && (
          <Field
            label={t('template.required.amount')}
            inputMode="numeric"
            defaultValue={draft.requiredFrom}
            error={errorsOf(requirementProblems(content))[0]}
            onChangeText={requiredFrom => change({requiredFrom})}
          />
        )}
        {draft.required !== 'never' && (
          <Text size="small" tone="muted">
            {t('template.required.help')}
          </Text>
        )}
      </Column>
      {!english && (
        <Row>
          <Button
            kind="clear"
            icon="translate"
            title={t('template.showEnglish')}
            onPress={onShowEnglish}
          />
        </Row>
      )}
    </Card>
  );
}
