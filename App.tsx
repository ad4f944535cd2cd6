import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DialogStack} from './src/components/DialogStack';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {TapGuard} from './src/components/TapGuard';
import {ToastProvider} from './src/components/Toast';
import {Preferred} from './src/navigation/Preferred';
import {Root} from './src/navigation/Root';
import {takeInputForDialog} from './src/services/device/dialogInput';
import {realServices} from './src/services/realServices';
import type {Services} from './src/services/services';
import {createStore, type AppStore} from './src/store/createStore';

export function AppOn({store}: {store: AppStore}): ReactElement {
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Preferred>
            <ErrorBoundary>
              <TapGuard>
                <ToastProvider>
                  <DialogStack takeInput={takeInputForDialog}>
                    <Root />
                  </DialogStack>
                </ToastProvider>
              </TapGuard>
            </ErrorBoundary>
          </Preferred>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}

// Android can mount the app again in a running process; one store owns the books.
let onlyStore: AppStore | undefined;

export default function App({services}: {services?: Services}): ReactElement {
  onlyStore ??= createStore(services ?? realServices());
  return <AppOn store={onlyStore} />;
}
