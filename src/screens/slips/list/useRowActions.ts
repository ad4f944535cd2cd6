import {useNavigation} from '@react-navigation/native';
import type {MenuItem} from '@/components/Dialog';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {byId} from '@/domain/memo';
import {isOld} from '@/domain/oldBooks/ids';
import type {Draft} from '@/domain/slips/draft';
import {lockOf, refOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useGetBooks} from '@/store/hooks';
import {deleteSlip, discardDraft, keepDraft} from '@/store/slips';
import {useSlipActions} from '../copy/useSlipActions';
import {isSlip, type Listed} from './listed';
import {useOfferUndo} from './useOfferUndo';

export interface RowActions {
  open(item: Listed): void;
  menu(item: Listed): MenuItem[];
  /** The menu's few that fit behind a row. */
  swipe(item: Listed): MenuItem[];
}

export function useRowActions(): RowActions {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const toast = useToast();
  const reported = useReported();
  const open = (item: Listed) =>
    navigation.navigate('Entry', {open: refOf(item)});
  const start = (draft: Draft) => navigation.navigate('Entry', {start: draft});
  const copying = useSlipActions(start);

  const offerUndo = useOfferUndo();
  const removal = (item: Listed): MenuItem[] =>
    (isSlip(item) ? lockOf(item) : item.savedDate)
      ? []
      : [
          {
            icon: 'delete-outline',
            label: t('common.delete'),
            danger: true,
            onPress: () =>
              reported(async () => offerUndo(await dispatch(deleteSlip(item)))),
          },
        ];
  function discarding(item: Listed): MenuItem[] {
    const changes = byId(getBooks().drafts).get(item.id);
    return changes?.savedDate
      ? [
          {
            icon: 'backup-restore',
            label: t('list.discardChanges'),
            onPress: () =>
              reported(async () => {
                await dispatch(discardDraft(item.id));
                toast({
                  text: t('list.changesDiscarded'),
                  action: {
                    label: t('common.undo'),
                    onPress: () => reported(() => dispatch(keepDraft(changes))),
                  },
                });
              }),
          },
        ]
      : [];
  }
  const opening = (item: Listed): MenuItem[] =>
    isOld(item)
      ? []
      : [
          {
            icon:
              isSlip(item) && lockOf(item) ? 'eye-outline' : 'pencil-outline',
            label: t('list.open'),
            onPress: () => open(item),
          },
        ];
  const copies = (item: Listed) => (isSlip(item) ? copying(item) : []);

  return {
    open,
    menu: item => [
      ...opening(item),
      ...copies(item),
      ...discarding(item),
      ...removal(item),
    ],
    swipe: item => [
      ...copies(item).slice(0, 1),
      ...opening(item),
      ...removal(item),
    ],
  };
}
