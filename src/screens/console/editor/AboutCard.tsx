import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Field} from '@/components/Field';
import {Icon} from '@/components/Icon';
import {Card, Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
import {nameProblems} from '@/domain/guided/templateProblems';
import {accountProblems} from '@/domain/guided/templateDraft';
import {byId} from '@/domain/memo';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {fullAccountLabel} from '../templates/labels';
import {AccountChooser} from './AccountChooser';
import type {Editing} from './editing';
import {Problems} from './Problems';

interface Props extends Editing {
  accounts: readonly FirmAccount[];
  onShowEnglish(): void;
}

/** The template's account and name. */
export function AboutCard({
  draft,
  content,
  checked,
  english,
  edit,
  accounts,
  onShowEnglish,
}: Props): ReactElement {
  const words = useWords();
  const {t, explain} = words;
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const account = draft.accountId
    ? fullAccountLabel(words, byId(accounts).get(draft.accountId))
    : t('template.chooseAccount');
  return (
    <Card>
      <Column gap={4}>
        <Text size="small" tone="muted" bold>
          {t('template.account')}
        </Text>
        <Touchable
          aria-label={`${t('template.account')}: ${account}`}
          onPress={() => setChoosing(true)}
          style={styles.account}>
          <Text grow tone={draft.accountId ? 'text' : 'muted'}>
            {account}
          </Text>
          <Icon name="chevron-down" tone="muted" />
        </Touchable>
        {checked && <Problems of={accountProblems(draft)} />}
      </Column>
      <Field
        label={t('template.name')}
        hint={t('template.nameHint')}
        defaultValue={draft.name}
        error={checked ? nameProblems(content).map(explain)[0] : undefined}
        onChangeText={name => edit(old => ({...old, name}))}
      />
      {english ? (
        <Field
          label={t('template.englishName')}
          defaultValue={draft.englishName}
          onChangeText={englishName => edit(old => ({...old, englishName}))}
        />
      ) : (
        <Row>
          <Button
            kind="clear"
            icon="translate"
            title={t('template.showEnglish')}
            onPress={onShowEnglish}
          />
        </Row>
      )}
      {choosing && (
        <AccountChooser
          accounts={accounts}
          onChoose={({id}) => edit(old => ({...old, accountId: id}))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH + 2,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.outline,
  },
}));
