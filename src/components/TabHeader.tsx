import { StyleSheet } from 'react-native';

import AppText from './AppText';
import HeaderBar from './HeaderBar';

const TabHeader = ({ title }: { title: string }) => (
  <HeaderBar>
    <AppText role="heading" size={22} font="bold" style={styles.title}>
      {title}
    </AppText>
  </HeaderBar>
);

export default TabHeader;

const styles = StyleSheet.create({
  title: { paddingHorizontal: 8 },
});
