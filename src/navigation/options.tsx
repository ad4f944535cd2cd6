import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {useWords} from '@/i18n/useWords';
import {FONTS, lightTheme} from '@/theme/theme';

function BackButton({onPress}: {onPress(): void}): ReactElement {
  const {t} = useWords();
  return (
    <IconButton
      icon="arrow-left"
      tone="onPrimary"
      label={t('common.back')}
      onPress={onPress}
    />
  );
}

/** Blue with a bold white title, in both modes. Each screen names itself with `useHeader`. */
export const pushedOptions = ({
  navigation,
}: {
  navigation: {goBack(): void};
}): NativeStackNavigationOptions => ({
  title: '',
  headerStyle: {backgroundColor: lightTheme.colors.primary},
  headerTintColor: lightTheme.colors.onPrimary,
  headerTitleStyle: {fontFamily: FONTS.bold, fontSize: 18},
  headerLeft: () => <BackButton onPress={navigation.goBack} />,
});
