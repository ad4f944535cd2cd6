import {
  DarkTheme,
  DefaultTheme,
  createStaticNavigation,
} from '@react-navigation/native';
import {useEffect, useMemo, type ReactElement} from 'react';
import {AppState} from 'react-native';
import {useWords} from '@/i18n/useWords';
import {useSignInPrompt} from '@/screens/auth/useSignInPrompt';
import {OpeningScreen} from '@/screens/setup/OpeningScreen';
import {RecoveryScreen} from '@/screens/setup/RecoveryScreen';
import {startBackgroundWork} from '@/store/background';
import {syncWithFirm} from '@/store/firmSync';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {openBooks} from '@/store/opening';
import {clearScratch} from '@/store/scratch';
import {useTheme} from '@/theme/styles';
import {RootStack} from './routes';

const Navigation = createStaticNavigation(RootStack);

export function Root(): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const {dark, colors} = useTheme();
  const open = useAppSelector(state => state.status.open);
  const problem = useAppSelector(state => state.status.openProblem);
  useEffect(() => {
    void dispatch(clearScratch());
    void dispatch(openBooks());
  }, [dispatch]);
  useEffect(
    () => (open ? dispatch(startBackgroundWork()) : undefined),
    [dispatch, open],
  );
  const navigation = useSignInPrompt();
  useEffect(() => {
    const listener = AppState.addEventListener(
      'change',
      state => state === 'active' && dispatch(syncWithFirm()),
    );
    return () => listener.remove();
  }, [dispatch]);
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    const {background, card, text, border, accent} = colors;
    return {
      ...base,
      colors: {...base.colors, background, card, text, border, primary: accent},
    };
  }, [dark, colors]);

  if (open) {
    return (
      <Navigation
        ref={navigation}
        theme={theme}
        documentTitle={{formatter: () => t('common.appName')}}
      />
    );
  }
  return problem ? <RecoveryScreen problem={problem} /> : <OpeningScreen />;
}
