import { useState } from 'react';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import ErrorBoundary from './src/components/gate/ErrorBoundary';
import LockGate from './src/components/gate/LockGate';
import RuntimeGate from './src/components/gate/RuntimeGate';
import OverlayHost from './src/components/overlay/OverlayHost';
import ReadFailureBanner from './src/components/ReadFailureBanner';
import SystemAppearance from './src/components/SystemAppearance';
import { ApplicationContext } from './src/context/applicationContext';
import { TodayProvider } from './src/context/TodayProvider';
import RootNavigator from './src/navigations/RootNavigator';
import { createInterfaceStore } from './src/redux/store';
import type { Application } from './src/services/application';

const App = ({ application }: { application: Application }) => {
  const [store] = useState(createInterfaceStore);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider store={store}>
          <ApplicationContext value={application}>
            <SystemAppearance />
            <ErrorBoundary>
              <RuntimeGate>
                <LockGate>
                  <TodayProvider>
                    <OverlayHost>
                      <RootNavigator />
                      <ReadFailureBanner />
                    </OverlayHost>
                  </TodayProvider>
                </LockGate>
              </RuntimeGate>
            </ErrorBoundary>
          </ApplicationContext>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
