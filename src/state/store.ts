import {
  configureStore,
  isRejectedWithValue,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { Adapters } from '../adapters/Adapters';
import { baseApi } from './api/baseApi';
import { rootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Adapters, UnknownAction>;
export type AppStore = { dispatch: AppDispatch; persistor: Persistor } & Store<RootState>;

function createWriteErrorMiddleware(onWriteError: () => void): Middleware {
  return () => next => action => {
    if (
      isRejectedWithValue(action) &&
      action.type.startsWith(`${baseApi.reducerPath}/executeMutation`)
    ) {
      onWriteError();
    }
    return next(action);
  };
}

/** Creates the store and resolves once the persisted slices are loaded. */
export function createStore(adapters: Adapters, onWriteError: () => void): Promise<AppStore> {
  const persistConfig = {
    key: 'bekal',
    storage: adapters.storage,
    blacklist: [baseApi.reducerPath],
    // With a timeout, a slow read would overwrite the saved state with defaults.
    timeout: 0,
    writeFailHandler: adapters.logger.logError,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: adapters },
        // Both development checks traverse every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createWriteErrorMiddleware(onWriteError)),
    // By default a query result waits for the next frame, and then renders in one task with a scroll.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: 0 } }),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve({ ...store, persistor }));
  });
}
