import Screen from '../components/Screen';
import ScreenScroll from '../components/ScreenScroll';
import SettingsErase from '../components/settings/SettingsErase';
import SettingsGroup from '../components/settings/SettingsGroup';
import SettingsLeadCard from '../components/settings/SettingsLeadCard';
import SettingsLock from '../components/settings/SettingsLock';
import SettingsNotifications from '../components/settings/SettingsNotifications';
import SettingsThemePicker from '../components/settings/SettingsThemePicker';
import SettingsTransfer from '../components/settings/SettingsTransfer';
import TabHeader from '../components/TabHeader';

const SettingsScreen = () => (
  <Screen>
    <TabHeader title="Settings" />
    <ScreenScroll gap={6}>
      <SettingsLeadCard />
      <SettingsThemePicker />
      <SettingsGroup>
        <SettingsLock />
        <SettingsNotifications />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsTransfer />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsErase />
      </SettingsGroup>
    </ScreenScroll>
  </Screen>
);

export default SettingsScreen;
