import { StyleSheet } from 'react-native';

import type { Theme } from '../data/themes';
import { useTheme } from './useTheme';

/** Returns a hook for a stylesheet that is built from theme tokens, once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(defineStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
