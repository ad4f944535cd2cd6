import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
  type ParamListBase,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {firmChanged} from '@/store/firmSlice';
import {useAppDispatch, useAppSelector} from '@/store/hooks';

/**
 * After a 401, lays the sign-in form over the stack, but not before a slip
 * being typed is closed. Gives the ref for the navigation container.
 */
export function useSignInPrompt(): NavigationContainerRefWithCurrent<ParamListBase> {
  const navigation = useNavigationContainerRef<ParamListBase>();
  const dispatch = useAppDispatch();
  const asked = useAppSelector(state => state.firm.asksSignIn);
  useEffect(() => {
    if (!asked) {
      return;
    }
    const prompt = () => {
      const open = navigation.current
        ?.getRootState()
        ?.routes.map(({name}) => name);
      if (open && !open.includes('Entry')) {
        dispatch(firmChanged({asksSignIn: false}));
        if (!open.includes('SignIn')) {
          navigation.navigate('SignIn', {expired: true});
        }
      }
    };
    prompt();
    return navigation.addListener('state', prompt);
  }, [asked, dispatch, navigation]);
  return navigation;
}
