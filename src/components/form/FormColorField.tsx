import { StyleSheet, View } from 'react-native';

import Check from 'lucide-react-native/icons/check';
import { useController, type FieldValues } from 'react-hook-form';

import { FIXED_COLORS } from '../../data/palettes';
import { capitalizeText } from '../../rules/text';
import type { FormFieldProps } from '../../types/formFields';
import Touchable from '../Touchable';
import FieldGroup from './FieldGroup';

interface FormColorFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output> {
  colorsById: Record<string, string>;
}

const FormColorField = <Input extends FieldValues, Output>({
  form,
  name,
  label,
  colorsById,
}: FormColorFieldProps<Input, Output>) => {
  const { field } = useController({ control: form.control, name });
  return (
    <FieldGroup label={label}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {Object.entries(colorsById).map(([colorId, backgroundColor]) => (
          <Touchable
            key={colorId}
            role="radio"
            aria-label={capitalizeText(colorId)}
            aria-checked={colorId === field.value}
            style={styles.target}
            onPress={() => field.onChange(colorId)}
          >
            <View style={[styles.swatch, { backgroundColor }]}>
              {colorId === field.value && (
                <Check size={20} color={FIXED_COLORS.ink} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </FieldGroup>
  );
};

export default FormColorField;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },

  target: { flexGrow: 1, maxWidth: 52, padding: 3 },

  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: 19,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: FIXED_COLORS.shadow,
  },
});
