import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import type {Draft} from '@/domain/slips/draft';
import {refOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {SectionBar} from './SectionBar';
import {SwipeSlip, type RowHandlers} from './SwipeSlip';

const FEW = 3;

interface Props {
  drafts: readonly Draft[];
  handlers: RowHandlers;
}

/** Above every month, so that unfinished work cannot be lost behind a filter. */
export function Drafts({drafts, handlers}: Props): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  const review = () => {
    const [open, ...next] = drafts.map(refOf);
    navigation.navigate('Entry', {open, next});
  };
  return (
    <>
      <SectionBar title={t('list.drafts', {n: drafts.length})}>
        {drafts.length > FEW && (
          <Button
            kind="clear"
            title={
              all ? t('list.showFewer') : t('list.showAll', {n: drafts.length})
            }
            onPress={() => setAll(!all)}
          />
        )}
        {drafts.length > 1 && (
          <Button kind="clear" title={t('list.review')} onPress={review} />
        )}
      </SectionBar>
      {drafts
        .slice(all ? 0 : -FEW)
        .reverse()
        .map(draft => (
          <SwipeSlip key={draft.id} item={draft} handlers={handlers} />
        ))}
    </>
  );
}
