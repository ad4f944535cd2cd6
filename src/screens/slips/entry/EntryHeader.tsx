import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '@/components/Button';
import {Fill} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';

interface Props {
  title: string;
  /** Smaller, under the title. */
  detail?: string;
  /** Buttons at its end. */
  children?: ReactNode;
}

/** Drawn with the slip. The stack's own header is set afterwards, which redraws the whole navigator. */
export function EntryHeader({title, detail, children}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {paddingTop: top + 4, paddingLeft: left, paddingRight: right},
      ]}>
      <IconButton
        icon="arrow-left"
        tone="onPrimary"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Fill>
        <Heading tone="onPrimary" numberOfLines={1}>
          {title}
        </Heading>
        {detail ? (
          <Text role="status" size="small" tone="onPrimary" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </Fill>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingBottom: 4,
    backgroundColor: colors.primary,
  },
}));
