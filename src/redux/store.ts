import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { lockSlice } from './lockSlice';
import { searchSlice } from './searchSlice';
import { themeSlice } from './themeSlice';

/** Holds interface state only. Records are read through live queries. */
export function createInterfaceStore() {
  return configureStore({
    reducer: {
      lock: lockSlice.reducer,
      search: searchSlice.reducer,
      theme: themeSlice.reducer,
    },
  });
}

type InterfaceStore = ReturnType<typeof createInterfaceStore>;

export const useInterfaceDispatch =
  useDispatch.withTypes<InterfaceStore['dispatch']>();
export const useInterfaceState =
  useSelector.withTypes<ReturnType<InterfaceStore['getState']>>();
export const useInterfaceStore = useStore.withTypes<InterfaceStore>();

export function waitUntilUnlocked(store: InterfaceStore): Promise<void> {
  return new Promise(resolve => {
    const resolveIfUnlocked = (): void => {
      if (store.getState().lock.status === 'unlocked') {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(resolveIfUnlocked);
    resolveIfUnlocked();
  });
}
