import {ThemeProvider as ElementsProvider, createTheme} from '@rneui/themed';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {ThemeProvider as StyledProvider} from 'styled-components/native';
import {darkTheme, lightTheme} from './theme';

/** One theme, handed to React Native Elements and to styled-components. */
export function ThemeProvider({
  dark,
  children,
}: {
  dark: boolean;
  children: ReactNode;
}): ReactElement {
  const theme = dark ? darkTheme : lightTheme;
  const elements = useMemo(() => {
    const {primary, card, text, border, danger, success} = theme.colors;
    const colors = {
      primary,
      success,
      background: card,
      black: text,
      divider: border,
      error: danger,
    };
    return createTheme({
      mode: theme.dark ? 'dark' : 'light',
      lightColors: colors,
      darkColors: colors,
    });
  }, [theme]);
  return (
    <ElementsProvider theme={elements}>
      <StyledProvider theme={theme}>{children}</StyledProvider>
    </ElementsProvider>
  );
}
