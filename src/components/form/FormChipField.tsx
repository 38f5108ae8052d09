import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from '../../types/formFields';
import ChipGroup from '../ChipGroup';
import FieldGroup from './FieldGroup';

interface FormChipFieldProps<Input extends FieldValues, Output, Value>
  extends FormFieldProps<Input, Output> {
  options: readonly Value[];
  getTitle?(option: Value): string;
}

const FormChipField = <
  Input extends FieldValues,
  Output,
  Value extends string,
>({
  form,
  name,
  ...groupProps
}: FormChipFieldProps<Input, Output, Value>) => {
  const { field } = useController({ control: form.control, name });
  return (
    <FieldGroup label={groupProps.label}>
      <ChipGroup
        {...groupProps}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
};

export default FormChipField;
