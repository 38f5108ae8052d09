import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import type { SheetOption } from '../components/overlay/OptionSheet';
import { useRuntime } from '../context/runtimeContext';
import type { PhotoSource } from '../platform/photoPicker';
import { getUserMessage, hasErrorCode } from '../rules/appError';
import { pickPhoto } from '../services/photoPicking';
import { useDialogs } from './useDialogs';
import { useSystemSettings } from './useSystemSettings';
import { useUnfinishedTaskRunner } from './useUnfinishedTask';

export const PHOTO_SOURCE_OPTIONS: SheetOption<PhotoSource>[] = [
  { value: 'camera', title: 'Take a photo', Icon: Camera },
  { value: 'library', title: 'Choose from library', Icon: Images },
];

/** Returns a function that picks a photo. After a failure it shows a message and resolves with null. */
export function usePhotoPicker(): (
  source: PhotoSource,
) => Promise<string | null> {
  const runtime = useRuntime();
  const { showMessage } = useDialogs();
  const openSystemSettings = useSystemSettings();
  const runUnfinishedTask = useUnfinishedTaskRunner();

  return async source => {
    try {
      // On Android the camera sends the app to the background, where it may lock.
      return await runUnfinishedTask(() => pickPhoto(runtime, source));
    } catch (error) {
      const shouldOpenSettings = await showMessage({
        title: "The photo couldn't be added",
        message: getUserMessage(error, 'Please try again.'),
        confirmLabel: hasErrorCode(error, 'permissionDenied')
          ? 'Open settings'
          : undefined,
      });
      if (shouldOpenSettings) {
        await openSystemSettings('application');
      }
      return null;
    }
  };
}
