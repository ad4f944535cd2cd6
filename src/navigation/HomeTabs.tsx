import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ComponentType, ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '@/components/Icon';
import {useWords} from '@/i18n/useWords';
import {BooksTab} from '@/screens/books/BooksTab';
import {FirmTab} from '@/screens/firm/FirmTab';
import {GraphsTab} from '@/screens/graphs/GraphsTab';
import {TopBar} from '@/screens/home/TopBar';
import {useOldBooksAfterSetup} from '@/screens/oldBooks/AfterSetup';
import {ReceiptsTab} from '@/screens/receipts/ReceiptsTab';
import {SlipsTab} from '@/screens/slips/list/SlipsTab';
import {useLayout, useTheme} from '@/theme/styles';
import {FONTS} from '@/theme/theme';

const TABS = {
  slips: ['file-document-edit-outline', SlipsTab],
  receipts: ['receipt-text-outline', ReceiptsTab],
  books: ['book-open-variant', BooksTab],
  graphs: ['chart-bar', GraphsTab],
  firm: ['office-building-outline', FirmTab],
} satisfies Record<string, [IconName, ComponentType]>;

export type TabName = keyof typeof TABS;

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();
const header = () => <TopBar />;
const iconFor =
  (name: IconName) =>
  ({color}: {color: string}) => <Icon name={name} size={24} color={color} />;

export function HomeTabs(_props: {
  route: {params?: {screen: TabName}};
}): ReactElement {
  const {t} = useWords();
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const phone = useLayout() === 'phone';
  useOldBooksAfterSetup();
  return (
    <Tabs.Navigator
      screenOptions={{
        header,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: {height: 56 + bottom},
        tabBarLabelPosition: phone ? 'below-icon' : 'beside-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.regular,
          fontSize: phone ? 12 : 15,
          lineHeight: phone ? 16 : 22,
        },
      }}>
      {(Object.keys(TABS) as TabName[]).map(name => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TABS[name][1]}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: iconFor(TABS[name][0]),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
