import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {i18n} from '@/i18n';
import {WordsContext, useCurrentWords} from '@/i18n/useWords';
import {useAppSelector, useServices} from '@/store/hooks';
import {ThemeProvider} from '@/theme/ThemeProvider';

/** The language and the mode: the user's choice, or else the device's. */
export function Preferred({children}: {children: ReactNode}): ReactElement {
  const {deviceLanguage} = useServices();
  const {language, appearance} = useAppSelector(state => state.preferences);
  const words = useCurrentWords();
  const scheme = useColorScheme();
  const dark = (appearance === 'device' ? scheme : appearance) === 'dark';
  useLayoutEffect(() => {
    void i18n.changeLanguage(
      language === 'device' ? deviceLanguage() : language,
    );
  }, [language, deviceLanguage]);
  return (
    <WordsContext value={words}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ThemeProvider dark={dark}>{children}</ThemeProvider>
    </WordsContext>
  );
}
