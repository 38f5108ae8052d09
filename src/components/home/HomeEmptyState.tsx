import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { useBackupImport } from '../../hooks/useBackupImport';
import Button from '../Button';
import EmptyState from '../EmptyState';
import RemindersOffBanner from '../reminders/RemindersOffBanner';
import ScreenScroll from '../ScreenScroll';
import HomeIllustration from './HomeIllustration';

const HomeEmptyState = () => {
  const navigation = useNavigation();
  const startImport = useBackupImport();
  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      <RemindersOffBanner />
      <View style={styles.invitation}>
        <HomeIllustration />
        <EmptyState
          title="Who's dear to you?"
          message="Keep the little things about them, and get a gentle reminder to say hello."
        >
          <Button
            title="Add your first person"
            onPress={() => navigation.navigate('FriendForm', {})}
          />
          <Button
            title="Choose from contacts"
            variant="secondary"
            onPress={() => navigation.navigate('ContactImport')}
          />
          <Button
            title="Restore a backup"
            variant="link"
            onPress={startImport}
          />
        </EmptyState>
      </View>
    </ScreenScroll>
  );
};

export default HomeEmptyState;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },

  invitation: { marginVertical: 'auto' },
});
