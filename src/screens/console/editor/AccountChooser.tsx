import {useState, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {Dialog} from '@/components/Dialog';
import {EmptyState} from '@/components/EmptyState';
import {SearchBox} from '@/components/Field';
import {ListRow} from '@/components/ListRow';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
import {search} from '@/domain/search/match';
import {useWords} from '@/i18n/useWords';
import {accountLabel, clientLabel} from '../templates/labels';

interface Props {
  accounts: readonly FirmAccount[];
  onChoose(account: FirmAccount): void;
  onClose(): void;
}

export function AccountChooser({
  accounts,
  onChoose,
  onClose,
}: Props): ReactElement {
  const words = useWords();
  const {t} = words;
  const [query, setQuery] = useState('');
  const found = search(accounts, query);
  const choose = (account: FirmAccount) => {
    onChoose(account);
    onClose();
  };
  // From the box's own text, since the list follows behind the typing.
  const chooseFirst = (typed: string) => {
    const [first] = search(accounts, typed);
    if (typed && first) {
      choose(first);
    }
  };
  return (
    <Dialog large title={t('template.chooseAccount')} onClose={onClose}>
      <SearchBox
        label={t('template.searchAccounts')}
        onChangeText={setQuery}
        onSubmitEditing={({nativeEvent}) => chooseFirst(nativeEvent.text)}
      />
      <FlatList
        data={found}
        keyExtractor={account => account.id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        ListEmptyComponent={
          <EmptyState icon="magnify" text={t('template.noAccount')} />
        }
        renderItem={({item}) => (
          <ListRow
            title={accountLabel(words, item)}
            detail={clientLabel(words, item)}
            onPress={() => choose(item)}
          />
        )}
      />
    </Dialog>
  );
}
