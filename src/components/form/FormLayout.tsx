import { useState, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { GUTTER } from '../../constants/layout';
import { useBusyGuard } from '../../hooks/useBusyGuard';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTheme } from '../../hooks/useTheme';
import { getUserMessage } from '../../rules/appError';
import Button from '../Button';
import ErrorText from '../ErrorText';
import IconButton from '../IconButton';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import ScreenScroll from '../ScreenScroll';

interface FormLayoutProps<Input extends FieldValues, Output>
  extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** True if the form holds something unsaved besides its fields. */
  hasUnsavedContent?: boolean;
  deleteLabel?: string;
  onSave(values: Output): Promise<void>;
  /** Replaces going back after a save. */
  onSaved?(): void;
  /** Without it there is no delete button. */
  onDelete?(closeForm: () => void): void;
}

const FormLayout = <Input extends FieldValues, Output>({
  title,
  form,
  hasUnsavedContent = false,
  deleteLabel = 'Delete',
  onSave,
  onSaved,
  onDelete,
  children,
}: FormLayoutProps<Input, Output>) => {
  const navigation = useNavigation();
  const theme = useTheme();
  const { isDirty } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty || hasUnsavedContent);
  const { isBusy, runGuarded } = useBusyGuard();
  const [saveError, setSaveError] = useState<string | null>(null);

  const closeForm = (navigateAway: () => void = navigation.goBack): void => {
    disableDiscardGuard();
    if (navigation.isFocused()) {
      navigateAway();
    }
  };

  const saveValues = async (values: Output): Promise<void> => {
    try {
      setSaveError(null);
      await onSave(values);
      closeForm(onSaved);
    } catch (error) {
      setSaveError(
        getUserMessage(
          error,
          "That couldn't be saved. Nothing you entered is lost, so please try again.",
        ),
      );
    }
  };

  // A form that is sliding away can still receive the second half of a double tap.
  const handleSave = () =>
    navigation.isFocused() && runGuarded(form.handleSubmit(saveValues));

  return (
    <Screen>
      <ScreenHeader
        title={title}
        BackIcon={X}
        action={
          isBusy ? (
            <ActivityIndicator aria-label="Saving" color={theme.accent} />
          ) : (
            <IconButton
              label="Save"
              Icon={Check}
              tone="accent"
              onPress={handleSave}
            />
          )
        }
      />
      <View style={styles.saveError}>
        <ErrorText message={saveError} isCentered />
      </View>
      <ScreenScroll>
        {children}
        {onDelete && (
          <Button
            title={deleteLabel}
            variant="destructiveLink"
            Icon={Trash}
            onPress={() => onDelete(closeForm)}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
};

export default FormLayout;

const styles = StyleSheet.create({
  saveError: { paddingHorizontal: GUTTER },
});
