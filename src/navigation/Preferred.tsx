import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {i18n} from '../i18n';
import {useAppSelector, useServices} from '../store/hooks';
import {ThemeProvider} from '../theme/ThemeProvider';

/** The language and the mode: the user's choice, or else the device's. */
export function Preferred({children}: {children: ReactNode}): ReactElement {
  const {deviceLanguage} = useServices();
  const {language, appearance} = useAppSelector(state => state.preferences);
  const scheme = useColorScheme();
  const dark = (appearance === 'device' ? scheme : appearance) === 'dark';
  useLayoutEffect(() => {
    void i18n.changeLanguage(
      language === 'device' ? deviceLanguage() : language,
    );
  }, [language, deviceLanguage]);
  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ThemeProvider dark={dark}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
