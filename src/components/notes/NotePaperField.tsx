import { StyleSheet, TextInput } from 'react-native';

import { useController, type FieldValues } from 'react-hook-form';

import { FONTS } from '../../constants/layout';
import { FIXED_COLORS, NOTE_COLORS, PAPER_SHADOW } from '../../data/palettes';
import type { FormFieldProps } from '../../types/formFields';
import type { NoteColorId } from '../../types/records';
import ErrorText from '../ErrorText';

interface NotePaperFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output> {
  colorId: NoteColorId;
  /** Fixed, so that long text scrolls inside the paper and the caret stays above the keyboard. */
  height: number;
  autoFocus: boolean;
}

const NotePaperField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
  colorId,
  height,
  autoFocus,
}: NotePaperFieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <>
      <TextInput
        ref={field.ref}
        aria-label={label}
        autoFocus={autoFocus}
        multiline
        placeholder="Something to remember…"
        placeholderTextColor={FIXED_COLORS.inkMuted}
        style={[
          styles.paper,
          { height, backgroundColor: NOTE_COLORS[colorId] },
        ]}
        value={field.value}
        onChangeText={field.onChange}
      />
      <ErrorText message={fieldState.error?.message} />
    </>
  );
};

export default NotePaperField;

const styles = StyleSheet.create({
  paper: {
    padding: 16,
    borderRadius: 4,
    borderBottomRightRadius: 22,
    boxShadow: PAPER_SHADOW,
    fontFamily: FONTS.script,
    fontSize: 25,
    color: FIXED_COLORS.ink,
    textAlignVertical: 'top',
  },
});
