import { useEffect } from 'react';

import { useRuntime } from '../context/runtimeContext';
import { discardTemporaryPath } from '../services/storage/temporaryFiles';

/** Deletes a picked photo when `path` changes or its form closes. A stored photo is left alone. */
export function useTemporaryFile(path: string | null): void {
  const runtime = useRuntime();
  useEffect(
    () => () => {
      if (path?.startsWith(runtime.paths.temporaryDirectory)) {
        // The lock makes a save that is still copying the file finish first.
        runtime.storageLock.runExclusive(() =>
          discardTemporaryPath(runtime, path),
        );
      }
    },
    [path, runtime],
  );
}
