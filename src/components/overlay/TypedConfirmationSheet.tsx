import { useState } from 'react';

import AppText from '../AppText';
import Button from '../Button';
import TextField from '../form/TextField';
import Sheet from './Sheet';

interface TypedConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onClose(isConfirmed?: true): void;
}

const CONFIRMATION_WORD = 'DELETE';

const TypedConfirmationSheet = ({
  title,
  message,
  confirmLabel,
  onClose,
}: TypedConfirmationSheetProps) => {
  const [text, setText] = useState('');
  return (
    <Sheet title={title} onDismiss={onClose}>
      <AppText tone="muted" isCentered>
        {message}
      </AppText>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      <Button
        title={confirmLabel}
        variant="destructive"
        onPress={
          text.trim() === CONFIRMATION_WORD ? () => onClose(true) : undefined
        }
      />
    </Sheet>
  );
};

export default TypedConfirmationSheet;
