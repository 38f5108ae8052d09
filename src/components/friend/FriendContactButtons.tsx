import { useRef } from 'react';

import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

import { useFriend } from '../../context/friendContext';
import { useOverlay } from '../../context/overlayContext';
import { useRuntime } from '../../context/runtimeContext';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useDialogs } from '../../hooks/useDialogs';
import { useLifecycleListener } from '../../hooks/useLifecycleListener';
import { useReminderActions } from '../../hooks/useReminderActions';
import { useUnfinishedTaskRunner } from '../../hooks/useUnfinishedTask';
import { buildContactUrl } from '../../rules/contactLinks';
import IconButton from '../IconButton';

const CONTACT_BUTTONS = [
  { method: 'call', label: 'Call', Icon: Phone },
  { method: 'message', label: 'Message', Icon: MessageCircle },
  { method: 'email', label: 'E-mail', Icon: Mail },
] as const;

const FriendContactButtons = () => {
  const styles = useStyles();
  const { clock, platform } = useRuntime();
  const overlay = useOverlay();
  const friend = useFriend();
  const { showMessage } = useDialogs();
  const { markDone } = useReminderActions();
  const runUnfinishedTask = useUnfinishedTaskRunner();
  const isHandedOffRef = useRef(false);

  const handleContact = (url: string): void => {
    isHandedOffRef.current = true;
    platform.links.openUrl(url).catch(() => {
      isHandedOffRef.current = false;
      overlay.showToast({ text: "That couldn't be opened on this phone." });
    });
  };

  useLifecycleListener(async state => {
    if (state !== 'active' || !isHandedOffRef.current) {
      return;
    }
    isHandedOffRef.current = false;
    const question = {
      title: 'Did you catch up?',
      message: `If you reached ${friend.name}, today becomes your last contact.`,
      confirmLabel: 'Yes, we caught up',
      cancelLabel: 'Not this time',
    };
    // A long call locks the app, and the question must outlast the unlock.
    if (
      friend.lastContactAt !== clock.getToday() &&
      (await runUnfinishedTask(() => showMessage(question)))
    ) {
      markDone({ kind: 'checkIn', friend });
    }
  });

  if (friend.status === 'remembered') {
    return null;
  }
  return CONTACT_BUTTONS.map(({ method, label, Icon }) => {
    const url = buildContactUrl(friend, method);
    return (
      url !== null && (
        <IconButton
          key={method}
          label={label}
          Icon={Icon}
          size={21}
          style={styles.button}
          onPress={() => handleContact(url)}
        />
      )
    );
  });
};

export default FriendContactButtons;

const useStyles = createStylesHook(theme => ({
  button: { borderRadius: 10, backgroundColor: theme.surface },
}));
