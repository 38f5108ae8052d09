import Lock from 'lucide-react-native/icons/lock';

import { useApplication } from '../../context/applicationContext';
import { useActions } from '../../hooks/useActions';
import { useDialogs } from '../../hooks/useDialogs';
import { getUserMessage, hasErrorCode } from '../../rules/appError';
import Button from '../Button';
import GateLayout from './GateLayout';

interface StartFailureProps {
  error: unknown;
  onRetry(): void;
}

const StartFailure = ({ error, onRetry }: StartFailureProps) => {
  const application = useApplication();
  const { confirmErasure } = useDialogs();
  const { runAction } = useActions();
  const canErase =
    hasErrorCode(error, 'keyUnreadable') &&
    application.canEraseUnreadableData();

  const handleErase = (): Promise<void> =>
    runAction(async () => {
      const isConfirmed = await confirmErasure({
        title: 'Erase and start again?',
        message:
          "Without its key, the circle on this phone can't be opened. Erasing removes it for good. Afterwards you can restore a backup.",
        confirmLabel: 'Erase everything',
      });
      if (isConfirmed) {
        await application.eraseUnreadableData();
        onRetry();
      }
    }, "Erasing didn't finish. Restart your phone and try again.");

  return (
    <GateLayout
      Icon={Lock}
      message="Your circle couldn't be opened."
      error={getUserMessage(
        error,
        'Nothing has been changed. Restart your phone, then try again.',
      )}
    >
      <Button title="Try again" onPress={onRetry} />
      {canErase && (
        <Button
          title="Erase and start again"
          variant="destructiveLink"
          onPress={handleErase}
        />
      )}
    </GateLayout>
  );
};

export default StartFailure;
