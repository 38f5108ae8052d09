import { StyleSheet, View, type ViewProps } from 'react-native';

const ChipRow = (viewProps: Omit<ViewProps, 'style'>) => (
  <View style={styles.row} {...viewProps} />
);

export default ChipRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
