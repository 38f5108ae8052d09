import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** The props that bind a field component to one value of a form. */
export interface FormFieldProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
}
