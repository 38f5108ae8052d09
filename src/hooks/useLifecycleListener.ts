import { useEffect, useRef } from 'react';

import { usePlatform } from '../context/applicationContext';
import type { LifecycleState } from '../platform/appLifecycle';

export function useLifecycleListener(
  listener: (state: LifecycleState) => void,
): void {
  const { lifecycle } = usePlatform();
  const listenerRef = useRef(listener);

  useEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(
    () => lifecycle.subscribe(state => listenerRef.current(state)),
    [lifecycle],
  );
}
