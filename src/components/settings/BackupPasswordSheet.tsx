import { useState } from 'react';

import Button from '../Button';
import TextField from '../form/TextField';
import Sheet from '../overlay/Sheet';

interface BackupPasswordSheetProps {
  error?: string;
  onClose(password?: string): void;
}

const BackupPasswordSheet = ({ error, onClose }: BackupPasswordSheetProps) => {
  const [password, setPassword] = useState('');
  const handleSubmit = password === '' ? undefined : () => onClose(password);
  return (
    <Sheet title="This backup is protected" onDismiss={onClose}>
      <TextField
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        error={error}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      <Button title="Open backup" onPress={handleSubmit} />
    </Sheet>
  );
};

export default BackupPasswordSheet;
