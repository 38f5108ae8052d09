import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from '../../types/formFields';
import TextField, { type TextFieldProps } from './TextField';

const FormTextField = <Input extends FieldValues, Output>({
  form,
  name,
  ...fieldProps
}: FormFieldProps<Input, Output> & TextFieldProps) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...fieldProps}
    />
  );
};

export default FormTextField;
