import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type PersistConfig} from 'redux-persist';
import {localDay} from '@/domain/calendar';
import {problemOf} from '@/domain/problem';
import {HabitIndex} from '@/domain/suggestions/habitIndex';
import type {Services} from '@/services/services';
import {BookStorage} from '@/services/storage/bookStorage';
import {
  rootReducer,
  settingsSchema,
  type Context,
  type Settings,
  type State,
} from './state';
import {statusChanged} from './statusSlice';

function oneAtATime(): Context['inTurn'] {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}

export function createStore(services: Services) {
  const storage = new BookStorage(services.keyValues);
  let settingsRead: Settings | undefined;
  let resumed: Promise<void> | undefined;

  // Left to itself, redux-persist answers a bad or slow read by overwriting
  // what is stored. Here it starts only after the read, and is handed the result.
  const persistConfig: PersistConfig<State> & {deserialize: boolean} = {
    key: 'settings',
    whitelist: settingsSchema.keyof().options,
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => settingsRead,
      setItem: async (_key: string, settings: Settings): Promise<void> => {
        const settingsProblem = await storage
          .writeSettings(settings)
          .then(() => null, problemOf);
        store.dispatch(statusChanged({settingsProblem}));
      },
      removeItem: async () => {},
    },
  };

  const context: Context = {
    ...services,
    storage,
    habitIndex: new HabitIndex(),
    inTurn: oneAtATime(),
    resumeSettings: settings =>
      (resumed ??= new Promise(resolve => {
        settingsRead = settings;
        persistStore(store, null, () => resolve());
      })),
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: context},
        // Both checks walk every loaded slip on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(statusChanged({today: localDay(services.now())}));
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
