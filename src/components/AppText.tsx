import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeContext';
import { TYPE } from '@/theme/tokens';

type TextVariant = keyof typeof TYPE;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export const MAX_FONT_SCALE = 2;

/** These variants are either large already or sit in a control of fixed size. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.3,
  position: 1.1,
  pill: 1.5,
  toolLabel: 1.2,
  ruler: 1.2,
};

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        textProps.adjustsFontSizeToFit && styles.fitted,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { fontVariant: ['tabular-nums'] },
  // iOS shrinks text to 4 points if a fixed line height exceeds its frame by a rounding error.
  fitted: { lineHeight: undefined },
});
