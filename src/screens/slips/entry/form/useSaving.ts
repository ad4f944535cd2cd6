import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useToast} from '../../../../components/Toast';
import {useQuickAttempt} from '../../../../components/useAttempt';
import {newDraft} from '../../../../domain/slips/draft';
import {refOf, type SlipRef} from '../../../../domain/slips/slip';
import {useWords} from '../../../../i18n/useWords';
import {useAppDispatch, useGetBooks} from '../../../../store/hooks';
import {saveSlip} from '../../../../store/slips';
import {useTemplatesFor} from '../../../guided/useTemplatesFor';
import type {EntryParams} from '../params';
import type {SlipForm} from './SlipForm';
import type {Autosave} from './useAutosave';

export interface Saving {
  save(then: 'leave' | 'new'): void;
  /** To the next draft under review, or back to the list. */
  leave(): void;
  /** Why the last Save was not stored. */
  error: string | undefined;
}

export function useSaving(
  form: SlipForm,
  autosave: Autosave,
  next: SlipRef[] | undefined,
  show: (params: EntryParams) => void,
): Saving {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const toast = useToast();
  const templatesFor = useTemplatesFor();
  const {run, error} = useQuickAttempt();
  const leave = useCallback(
    () =>
      next?.length
        ? show({open: next[0], next: next.slice(1)})
        : navigation.goBack(),
    [navigation, next, show],
  );
  const save = useCallback(
    (then: 'leave' | 'new') =>
      run(async () => {
        const draft = await form.submit();
        if (!draft) {
          return;
        }
        const slip = await autosave.finish(() => dispatch(saveSlip(draft)));
        const saved = t('entry.saved', {
          title: t(`slip.title.${slip.type}`),
          number: slip.number,
        });
        const unanswered = slip.lines.some(
          line => !line.guided && templatesFor(line).length > 0,
        );
        toast(
          unanswered
            ? {
                text: t('entry.guidedReminder', {number: slip.number}),
                action: {
                  label: t('entry.answer'),
                  onPress: () =>
                    navigation.navigate('Entry', {open: refOf(slip)}),
                },
              }
            : {text: saved},
        );
        if (then === 'new') {
          show({
            start: newDraft(
              getBooks(),
              draft.type,
              draft.date,
              form.choosing.presetAfter(draft),
            ),
            next,
          });
        } else {
          leave();
        }
      }),
    [
      run,
      form,
      autosave,
      dispatch,
      t,
      templatesFor,
      toast,
      navigation,
      show,
      getBooks,
      next,
      leave,
    ],
  );
  return useMemo(() => ({save, leave, error}), [save, leave, error]);
}
