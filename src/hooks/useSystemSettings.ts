import { usePlatform } from '../context/applicationContext';
import type { SystemSettingsPage } from '../platform/permissions';
import { useActions } from './useActions';

export const SETTINGS_FAILURE_MESSAGE =
  "Your phone's settings couldn't be opened from here.";

export function useSystemSettings(): (
  page: SystemSettingsPage,
) => Promise<void> {
  const { permissions } = usePlatform();
  const { runAction } = useActions();
  return page =>
    runAction(
      () => permissions.openSystemSettings(page),
      SETTINGS_FAILURE_MESSAGE,
    );
}
