import {memo, useState, type ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {ListRow} from '@/components/ListRow';
import {Screen, useHeader} from '@/components/Screen';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {searchablePhrase, type Phrase} from '@/domain/phrases';
import {finderBy} from '@/domain/settings/listing';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useBooksPart} from '@/store/hooks';
import {deletePhrase} from '@/store/settings';
import {ByAccountList, type RowProps} from './ByAccountList';
import {EditPhraseDialog, NewPhrasesDialog} from './PhraseDialogs';

const finder = finderBy(searchablePhrase);

const PhraseRow = memo(function Row({
  item: phrase,
  account,
  onEdit,
}: RowProps<Phrase>) {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const reported = useReported();
  const toast = useToast();
  const remove = async () => {
    const undo = await dispatch(deletePhrase(phrase));
    toast({
      text: t('settings.phraseDeleted'),
      action: {label: t('common.undo'), onPress: () => reported(undo)},
    });
  };
  return (
    <ListRow
      title={phrase.text}
      detail={account || t('settings.anyAccount')}
      value={phrase.shortCode}
      onPress={() => onEdit(phrase)}
      after={
        <IconButton
          icon="delete-outline"
          tone="muted"
          label={t('settings.delete', {name: phrase.text})}
          onPress={() => reported(remove)}
        />
      }
    />
  );
});

export function PhrasesScreen(): ReactElement {
  const {t} = useWords();
  const phrases = useBooksPart('phrases');
  const [editing, setEditing] = useState<Phrase | 'new' | null>(null);
  const close = () => setEditing(null);
  useHeader(t('settings.phrases'));
  return (
    <Screen>
      <ByAccountList
        label={t('settings.searchPhrases')}
        items={phrases}
        finder={finder}
        Row={PhraseRow}
        onEdit={setEditing}
        empty={
          <EmptyState
            icon="comment-text-outline"
            text={t('settings.noPhrases')}
          />
        }
        onAdd={() => setEditing('new')}
      />
      {editing === 'new' ? (
        <NewPhrasesDialog onClose={close} />
      ) : (
        editing && <EditPhraseDialog phrase={editing} onClose={close} />
      )}
    </Screen>
  );
}
