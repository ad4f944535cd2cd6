import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useToast} from '@/components/Toast';
import {useQuickAttempt} from '@/components/useAttempt';
import {draftAfter} from '@/domain/entry/nextSlip';
import {totalDifference} from '@/domain/entry/amounts';
import {isOpenToAnswers} from '@/domain/guided/lineAnswers';
import {refOf, type SlipRef} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useGetBooks} from '@/store/hooks';
import {saveSlip} from '@/store/slips';
import {useTemplatesFor} from '@/screens/guided/useTemplatesFor';
import type {Show} from '../params';
import {settleGuided} from './guiding';
import type {SlipForm} from './SlipForm';
import type {Autosave} from './useAutosave';

export interface Saving {
  save(then: 'leave' | 'new'): void;
  /** To the next draft under review, or back to the list. */
  leave(): void;
  /** A Save that waits for the user's word on the Guided answers of a line that was retyped. */
  held: {line: number; then: 'leave' | 'new'} | null;
  /** A Save that waits because the lines do not add up to the receipt's total. */
  differing: 'leave' | 'new' | null;
  dismiss(): void;
  /** Why the last Save was not stored. */
  error: string | undefined;
}

export function useSaving(
  form: SlipForm,
  autosave: Autosave,
  next: SlipRef[] | undefined,
  show: Show,
): Saving {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const toast = useToast();
  const templatesFor = useTemplatesFor();
  const {run, error} = useQuickAttempt();
  const [held, hold] = useState<Saving['held']>(null);
  const [differing, setDiffering] = useState<Saving['differing']>(null);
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
        if (form.typedAhead) {
          return;
        }
        const retyped = settleGuided(form);
        if (retyped >= 0) {
          hold({line: retyped, then});
          return;
        }
        const draft = await form.submit();
        if (!draft) {
          return;
        }
        if (totalDifference(draft)) {
          setDiffering(then);
          return;
        }
        const store = () => autosave.finish(() => dispatch(saveSlip(draft)));
        const slip = await (then === 'new'
          ? form.holdKeysDuring(store)
          : store());
        const saved = t('entry.saved', {
          title: t(`slip.title.${slip.type}`),
          number: slip.number,
        });
        const guide = slip.lines.findIndex(
          line => isOpenToAnswers(line) && templatesFor(line).length > 0,
        );
        toast(
          guide >= 0
            ? {
                text: t('entry.guidedReminder', {number: slip.number}),
                action: {
                  label: t('entry.answer'),
                  onPress: () =>
                    navigation.navigate('Entry', {
                      open: refOf(slip),
                      guide,
                      next,
                    }),
                },
              }
            : {text: saved},
        );
        if (then === 'new') {
          show({start: draftAfter(getBooks(), draft), next}, 'sameEditor');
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
  return useMemo(
    () => ({
      save,
      leave,
      held,
      differing,
      dismiss() {
        hold(null);
        setDiffering(null);
      },
      error,
    }),
    [save, leave, held, differing, error],
  );
}
