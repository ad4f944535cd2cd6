import {useState, type ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
import {byId} from '@/domain/memo';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {fullAccountLabel} from '../templates/labels';
import {AccountChooser} from './AccountChooser';

interface Props {
  label: string;
  accounts: readonly FirmAccount[];
  accountId: string | null | undefined;
  /** What it reads without an account. */
  placeholder: string;
  onChoose(accountId: string): void;
  /** Given where the account may be left out. */
  onClear?(): void;
}

export function AccountField({
  label,
  accounts,
  accountId,
  placeholder,
  onChoose,
  onClear,
}: Props): ReactElement {
  const words = useWords();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const shown = accountId
    ? fullAccountLabel(words, byId(accounts).get(accountId))
    : placeholder;
  return (
    <Column gap={4}>
      <Text size="small" tone="muted" bold>
        {label}
      </Text>
      <Row gap={0}>
        <Touchable
          aria-label={`${label}: ${shown}`}
          onPress={() => setChoosing(true)}
          style={styles.account}>
          <Text grow tone={accountId ? 'text' : 'muted'}>
            {shown}
          </Text>
          <Icon name="chevron-down" tone="muted" />
        </Touchable>
        {!!accountId && onClear && (
          <IconButton
            icon="close"
            tone="muted"
            label={words.t('template.clearAccount')}
            onPress={onClear}
          />
        )}
      </Row>
      {choosing && (
        <AccountChooser
          accounts={accounts}
          onChoose={({id}) => onChoose(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles(({colors}) => ({
  account: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH + 2,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.outline,
  },
}));
