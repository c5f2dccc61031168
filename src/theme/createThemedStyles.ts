import { StyleSheet } from 'react-native';

import type { Colors } from './colors';
import { useTheme } from './ThemeContext';

/** Returns a hook that gives the style sheet of the current theme, built at its first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();
  return function useStyles(): Styles {
    const { colors } = useTheme();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(defineStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
