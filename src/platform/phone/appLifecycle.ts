import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../appLifecycle';

/** iOS can also report `unknown` during launch. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),

  leaveApp: () => BackHandler.exitApp(),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },

  subscribeToBackButton(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      handler,
    );
    return () => subscription.remove();
  },
};
