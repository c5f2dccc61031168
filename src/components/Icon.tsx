import { SymbolView } from 'expo-symbols';
import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type IconName, PATH_ICONS, SYMBOL_ICONS } from './icons';

interface IconProps {
  name: IconName;
  size?: number;
  color: string;
}

function isPathIcon(name: IconName): name is keyof typeof PATH_ICONS {
  return name in PATH_ICONS;
}

/** Decorative: the control that contains the icon carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const box = { width: size, height: size };

  if (isPathIcon(name)) {
    const { path, isFilled } = PATH_ICONS[name];
    return (
      <View aria-hidden style={box}>
        <Svg {...box} viewBox="0 0 24 24">
          <Path
            d={path}
            fill={isFilled ? color : 'none'}
            stroke={color}
            strokeWidth={1.9}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }

  const [sfSymbol, materialSymbol] = SYMBOL_ICONS[name];
  // Android draws a symbol as text, which the system font scale would enlarge past its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden style={box}>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={glyphSize}
        tintColor={color}
        style={[box, styles.symbol]}
      />
    </View>
  );
});

// Android 14 enlarges large text by less than the font scale, so a glyph may not fill its box.
const styles = StyleSheet.create({ symbol: { alignItems: 'center', justifyContent: 'center' } });
