import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../AppText';
import ErrorText from '../ErrorText';

interface FieldGroupProps extends PropsWithChildren {
  label: string;
  error?: string;
}

const FieldGroup = ({ label, error, children }: FieldGroupProps) => (
  <View style={styles.group}>
    <AppText size={13} tone="muted">
      {label}
    </AppText>
    {children}
    <ErrorText message={error} />
  </View>
);

export default FieldGroup;

const styles = StyleSheet.create({
  group: { gap: 4 },
});
