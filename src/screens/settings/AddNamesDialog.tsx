import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {OptionChips} from '@/components/Chip';
import {ErrorText, Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {NameFields} from '@/components/NameFields';
import {useToast} from '@/components/Toast';
import {grouped} from '@/domain/money';
import type {TypedName} from '@/domain/search/searchAids';
import {TypedReadings} from '@/domain/search/typedReadings';
import {readPastedList} from '@/domain/settings/pastedList';
import {DESCRIPTION_LIMIT} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {AccountPicker} from './AccountPicker';

interface Props {
  title: string;
  /** Of the field for one, and of the field for a list. */
  labels: {one: string; list: string};
  /** They may belong to no account. */
  anyAccount?: boolean;
  onAddOne(accountId: string | null, name: TypedName): Promise<unknown>;
  /** Resolves to how many were new. */
  onAddList(accountId: string | null, names: TypedName[]): Promise<number>;
  onClose(): void;
}

/** Adds sub-accounts or phrases to an account: one with its reading and short code, or a pasted list. */
export function AddNamesDialog({
  title,
  labels,
  anyAccount,
  onAddOne,
  onAddList,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const toast = useToast();
  const [accountId, setAccountId] = useState<string | null>(null);
  const [asList, setAsList] = useState(false);
  const [name, setName] = useState<TypedName>({text: ''});
  const [list, setList] = useState('');
  const [readings] = useState(() => new TypedReadings());
  const addList = async () => {
    const typed = readings.ofLines(list);
    const names = readPastedList(list).map(each => ({
      reading: typed.get(each.text),
      ...each,
    }));
    const added = await onAddList(accountId, names);
    const known = names.length - added;
    toast({
      text: t(known ? 'settings.partlyAdded' : 'settings.added', {
        added: grouped(added),
        known: grouped(known),
      }),
    });
  };
  return (
    <FormDialog
      title={title}
      action={t('common.add')}
      changed={name.text !== '' || list !== ''}
      onSave={asList ? addList : () => onAddOne(accountId, name)}
      onClose={onClose}>
      {({save, error}) => (
        <>
          <OptionChips
            hideLabel
            label={title}
            options={[
              {value: false, label: t('settings.addOne')},
              {value: true, label: t('settings.addList')},
            ]}
            value={asList}
            onChange={setAsList}
          />
          <AccountPicker
            optional={anyAccount}
            value={accountId}
            onChange={setAccountId}
          />
          {error && <ErrorText>{error}</ErrorText>}
          {asList ? (
            <Field
              multiline
              label={labels.list}
              hint={t('settings.listHint', {limit: DESCRIPTION_LIMIT})}
              defaultValue={list}
              style={styles.list}
              onChangeText={text => {
                readings.follow(list, text);
                setList(text);
              }}
            />
          ) : (
            <NameFields
              label={labels.one}
              value={name}
              onChange={setName}
              onSubmit={save}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  list: {height: 168, textAlignVertical: 'top'},
});
