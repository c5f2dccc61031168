import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { HEADER_HEIGHT, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';

const MAX_HEADER_FONT_SCALE = 1.2;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <HeaderButton icon="back" label="Back" color={colors.text} onPress={navigateBack} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="footnote"
            color="secondaryText"
            adjustsFontSizeToFit
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  titles: { flex: 1, marginLeft: 6 },
});
