import type {StaticParamList} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SignInScreen} from '@/screens/auth/SignInScreen';
import {LedgerScreen} from '@/screens/books/LedgerScreen';
import {ReportPreviewScreen} from '@/screens/books/ReportPreviewScreen';
import {BackupScreen} from '@/screens/backup/BackupScreen';
import {ConsoleScreen} from '@/screens/console/ConsoleScreen';
import {BatchScreen} from '@/screens/console/inbox/BatchScreen';
import {SendScreen} from '@/screens/firm/SendScreen';
import {TemplateEditorScreen} from '@/screens/console/editor/TemplateEditorScreen';
import {OldBooksScreen} from '@/screens/oldBooks/OldBooksScreen';
import {ReceiptScreen} from '@/screens/receipts/ReceiptScreen';
import {AccountsScreen} from '@/screens/settings/AccountsScreen';
import {OpeningBalancesScreen} from '@/screens/settings/OpeningBalancesScreen';
import {PhrasesScreen} from '@/screens/settings/PhrasesScreen';
import {SettingsScreen} from '@/screens/settings/SettingsScreen';
import {SubAccountsScreen} from '@/screens/settings/SubAccountsScreen';
import {SetupScreen} from '@/screens/setup/SetupScreen';
import {EntryScreen} from '@/screens/slips/entry/EntryScreen';
import {CopyGridScreen} from '@/screens/slips/grid/CopyGridScreen';
import {RecurringScreen} from '@/screens/slips/recurring/RecurringScreen';
import {useAppSelector} from '@/store/hooks';
import {selectIsStaff} from '@/store/role';
import {HomeTabs} from './HomeTabs';
import {pushedOptions} from './options';
import {ReadyMadeScreen} from '@/screens/slips/readyMade/ReadyMadeScreen';

const bare = {headerShown: false};

/** A staff login never shows the device's own books. */
const useIsStaff = () => useAppSelector(selectIsStaff);
const useHasBooks = () =>
  useAppSelector(state => !selectIsStaff(state) && !!state.books);
const useIsNew = () =>
  useAppSelector(state => !selectIsStaff(state) && !state.books);
const useIsNotStaff = () => !useIsStaff();

export const RootStack = createNativeStackNavigator({
  screenOptions: pushedOptions,
  groups: {
    Bookkeeper: {
      if: useHasBooks,
      screens: {
        Home: {screen: HomeTabs, options: bare},

        Entry: {screen: EntryScreen, options: bare},
        Recurring: RecurringScreen,
        CopyGrid: CopyGridScreen,
        ReadyMade: ReadyMadeScreen,

        Receipt: ReceiptScreen,
        Send: SendScreen,

        Ledger: LedgerScreen,
        ReportPreview: ReportPreviewScreen,

        Settings: SettingsScreen,
        OpeningBalances: OpeningBalancesScreen,
        Accounts: AccountsScreen,
        SubAccounts: SubAccountsScreen,
        Phrases: PhrasesScreen,
        Backup: BackupScreen,
        OldBooks: OldBooksScreen,
      },
    },
    New: {
      if: useIsNew,
      screens: {Setup: {screen: SetupScreen, options: bare}},
    },
    Staff: {
      if: useIsStaff,
      screens: {
        Console: {screen: ConsoleScreen, options: bare},
        TemplateEditor: TemplateEditorScreen,
        SignIn: SignInScreen,
        Batch: BatchScreen,
      },
    },
    Visitor: {
      if: useIsNotStaff,
      screens: {SignIn: SignInScreen},
    },
  },
});

/** Types `useNavigation` everywhere, without screens importing this folder. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
