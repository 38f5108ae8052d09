import { THEMES, type Theme } from '../data/themes';
import { useInterfaceState } from '../redux/store';

export function useTheme(): Theme {
  return THEMES[useInterfaceState(state => state.theme.themeId)];
}
