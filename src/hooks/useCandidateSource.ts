import { useCallback, useEffect, useState } from 'react';

import { useRuntime } from '../context/runtimeContext';
import {
  loadDeviceCandidates,
  loadVcardCandidates,
  type MatchedCandidateList,
} from '../services/contactImport/candidateSources';
import { useLifecycleListener } from './useLifecycleListener';
import { useTransferRunner } from './useTransferRunner';

type CandidateSource =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  /** `listId` differs for each load, since candidate ids repeat between lists. */
  | { status: 'loaded'; list: MatchedCandidateList; listId: string };

/** Loads the phone's contacts. `chooseVcardFile` replaces them with the cards of a file. */
export function useCandidateSource() {
  const runtime = useRuntime();
  const runTransfer = useTransferRunner();
  const [deviceSource, setDeviceSource] = useState<CandidateSource>({
    status: 'loading',
  });
  const [fileSource, setFileSource] = useState<CandidateSource | null>(null);

  const loadContacts = useCallback((): void => {
    loadDeviceCandidates(runtime).then(
      list =>
        setDeviceSource({ status: 'loaded', list, listId: runtime.createId() }),
      error => setDeviceSource({ status: 'failed', error }),
    );
  }, [runtime]);
  useEffect(loadContacts, [loadContacts]);

  // The user may have granted access in system settings.
  useLifecycleListener(async state => {
    if (
      state === 'active' &&
      deviceSource.status === 'failed' &&
      (await runtime.platform.permissions.checkPermission('contacts')) ===
        'granted'
    ) {
      loadContacts();
    }
  });

  const chooseVcardFile = (): Promise<void> =>
    runTransfer(
      async () => {
        const list = await loadVcardCandidates(runtime);
        if (list) {
          setFileSource({ status: 'loaded', list, listId: runtime.createId() });
        }
      },
      () => "That file couldn't be read",
    );

  return { source: fileSource ?? deviceSource, chooseVcardFile };
}
