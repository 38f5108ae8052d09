import AppText from '../AppText';
import Button from '../Button';
import Sheet from './Sheet';

export interface MessageContent {
  title: string;
  message: string;
  /** Without it the sheet only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface MessageSheetProps extends MessageContent {
  onClose(isConfirmed?: true): void;
}

const MessageSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}: MessageSheetProps) => (
  <Sheet
    title={title}
    dismissLabel={confirmLabel === undefined ? 'OK' : cancelLabel}
    onDismiss={onClose}
  >
    <AppText tone="muted" isCentered>
      {message}
    </AppText>
    {confirmLabel !== undefined && (
      <Button
        title={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => onClose(true)}
      />
    )}
  </Sheet>
);

export default MessageSheet;
