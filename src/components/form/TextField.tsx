import { useState, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import ErrorText from '../ErrorText';
import { useFieldStyles } from './fieldStyles';

export interface TextFieldProps
  extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const TextField = ({ label, error, style, ...inputProps }: TextFieldProps) => {
  const styles = useFieldStyles();
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <AppText aria-hidden size={13} tone="muted" style={styles.label}>
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.muted}
          style={[styles.value, inputProps.multiline && styles.multilineValue]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <ErrorText message={error} />
    </View>
  );
};

export default TextField;
