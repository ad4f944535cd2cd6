import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {newDraft, type Draft} from '@/domain/slips/draft';
import type {SlipType} from '@/domain/slips/slip';
import {useGetBooks, useToday} from '@/store/hooks';

/** The dialog is drawn first. */
const AFTER_DIALOG_MS = 40;

const differOnlyInId = (a: Draft, b: Draft): boolean =>
  JSON.stringify({...a, id: b.id}) === JSON.stringify(b);

/**
 * While the user is choosing a slip, draws an empty one of the type last chosen,
 * out of sight. The result starts the chosen slip in that editor.
 */
export function useFormAhead(choosing: boolean): (chosen: Draft) => void {
  const navigation = useNavigation();
  const stack = navigation.getParent();
  const getBooks = useGetBooks();
  const today = useToday();
  const lastType = useRef<SlipType>('payment');
  const drawn = useRef<Draft>(undefined);
  useEffect(() => {
    if (!choosing || !stack) {
      return;
    }
    const timer = setTimeout(() => {
      drawn.current = newDraft(getBooks(), lastType.current, today);
      stack.preload('Entry', {start: drawn.current});
    }, AFTER_DIALOG_MS);
    return () => {
      clearTimeout(timer);
      if (drawn.current) {
        drawn.current = undefined;
        const withoutForm = {...stack.getState(), preloadedRoutes: []};
        stack.dispatch(CommonActions.reset(withoutForm));
      }
    };
  }, [choosing, stack, getBooks, today]);
  return chosen => {
    const ahead = drawn.current;
    drawn.current = undefined;
    lastType.current = chosen.type;
    navigation.navigate('Entry', {
      start: ahead && differOnlyInId(ahead, chosen) ? ahead : chosen,
      editorKey: ahead?.id,
    });
  };
}
