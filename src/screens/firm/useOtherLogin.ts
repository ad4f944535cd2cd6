import {useNavigation} from '@react-navigation/native';
import type {Action} from '@/components/Banner';
import type {Problem} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';

const WRONG_LOGIN = ['api.otherBooks', 'api.booksTaken'];

/** The way out, when the problem is that this login is not the one for these books. */
export function useOtherLogin(problem: Problem | null): Action | undefined {
  const {t} = useWords();
  const navigation = useNavigation();
  return problem && WRONG_LOGIN.includes(problem.code)
    ? {label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn')}
    : undefined;
}
