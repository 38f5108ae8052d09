import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';

import { useApplication } from '../../context/applicationContext';
import { RuntimeContext } from '../../context/runtimeContext';
import { initializeLock } from '../../redux/lockSlice';
import { useInterfaceDispatch } from '../../redux/store';
import { applyTheme } from '../../redux/themeSlice';
import type { Runtime } from '../../services/runtime';
import { readSettings } from '../../services/settings';
import OverlayHost from '../overlay/OverlayHost';
import Screen from '../Screen';
import StartFailure from './StartFailure';

type StartState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; runtime: Runtime };

/** Renders `children` once the database is open and the theme and lock are known. */
const RuntimeGate = ({ children }: PropsWithChildren) => {
  const application = useApplication();
  const dispatch = useInterfaceDispatch();
  const [state, setState] = useState<StartState>({ status: 'starting' });

  const startApp = useCallback(async (): Promise<void> => {
    try {
      const runtime = await application.startRuntime();
      const { themeId, lockEnabled } = await readSettings(runtime);
      dispatch(applyTheme(themeId));
      dispatch(initializeLock(lockEnabled));
      setState({ status: 'ready', runtime });
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }, [application, dispatch]);

  useEffect(() => {
    startApp();
  }, [startApp]);

  switch (state.status) {
    case 'starting':
      return <Screen />;
    case 'failed':
      return (
        <OverlayHost>
          <StartFailure error={state.error} onRetry={startApp} />
        </OverlayHost>
      );
    case 'ready':
      return <RuntimeContext value={state.runtime}>{children}</RuntimeContext>;
  }
};

export default RuntimeGate;
