import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { useController } from 'react-hook-form';

import AppText from '../components/AppText';
import Button from '../components/Button';
import FormHint from '../components/form/FormHint';
import FormTextField from '../components/form/FormTextField';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScreenScroll from '../components/ScreenScroll';
import ToggleRow from '../components/ToggleRow';
import { useBackupExport } from '../hooks/useBackupExport';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useRecordForm } from '../hooks/useRecordForm';
import { useUnfinishedTask } from '../hooks/useUnfinishedTask';
import { exportFormSchema } from '../rules/schemas/forms';
import type { ExportOptions } from '../services/backup/exportBackup';
import { settingsQuery } from '../services/settings';
import type { ScreenProps } from '../types/navigation';

const ExportScreen = ({ navigation }: ScreenProps<'Export'>) => {
  const lockEnabled = useLiveQuery(settingsQuery)?.lockEnabled ?? false;
  const startExport = useBackupExport(navigation.goBack);
  const { form } = useRecordForm({
    createSchema: () => exportFormSchema,
    createDefaults: () => ({
      isProtected: lockEnabled,
      secret: { password: '', confirmation: '' },
    }),
  });
  const { field: protection } = useController({
    control: form.control,
    name: 'isProtected',
  });
  useUnfinishedTask(form.formState.isDirty);
  const handleExport = (destination: ExportOptions['destination']) =>
    form.handleSubmit(({ password }) =>
      startExport({ destination, password }),
    )();

  return (
    <Screen>
      <ScreenHeader title="Export a backup" />
      <ScreenScroll>
        <AppText tone="muted">
          A backup is one .zip file with your whole circle and its photos. Your
          phone's own backup leaves Dearfolk out, so keep this file somewhere
          safe.
        </AppText>
        <ToggleRow
          title="Protect with a password"
          hint={
            protection.value
              ? 'Encrypted with AES-256'
              : 'Anyone with the file can read it'
          }
          Icon={KeyRound}
          isOn={protection.value}
          onChange={protection.onChange}
        />
        {protection.value && (
          <>
            <FormTextField
              form={form}
              name="secret.password"
              label="Password"
              secureTextEntry
              autoCapitalize="none"
            />
            <FormTextField
              form={form}
              name="secret.confirmation"
              label="Repeat password"
              secureTextEntry
              autoCapitalize="none"
            />
            <FormHint text="Nobody can recover this password for you. Without it, the backup can't be opened." />
          </>
        )}
        <Button
          title="Share backup"
          Icon={Share}
          onPress={() => handleExport('share')}
        />
        <Button
          title="Save to a file"
          variant="secondary"
          Icon={Download}
          onPress={() => handleExport('file')}
        />
      </ScreenScroll>
    </Screen>
  );
};

export default ExportScreen;
