import { StyleSheet, View } from 'react-native';

import { THEME_IDS } from '../../constants/recordOptions';
import { useRuntime } from '../../context/runtimeContext';
import { THEMES } from '../../data/themes';
import { useActions } from '../../hooks/useActions';
import { useTheme } from '../../hooks/useTheme';
import { updateSettings } from '../../services/settings';
import SettingsThemeTile from './SettingsThemeTile';

const SettingsThemePicker = () => {
  const runtime = useRuntime();
  const currentTheme = useTheme();
  const { runAction } = useActions();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {THEME_IDS.map(themeId => (
        <SettingsThemeTile
          key={themeId}
          theme={THEMES[themeId]}
          isSelected={THEMES[themeId] === currentTheme}
          onPress={() => runAction(() => updateSettings(runtime, { themeId }))}
        />
      ))}
    </View>
  );
};

export default SettingsThemePicker;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -4,
    marginTop: 4,
  },
});
