import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { useOpenProgress } from './useOpenProgress';

export interface DialogCardProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Side by side where they fit, otherwise stacked. The default variant is `secondary`. */
  actions: Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'disabled'>[];
  children?: ReactNode;
}

/** The centered card of a dialog. It stays above the keyboard and scrolls when it must. */
export function DialogCard({
  title,
  message,
  icon,
  actions,
  children,
}: DialogCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openProgress = useOpenProgress();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
    transform: [{ scale: 0.94 + 0.06 * openProgress.get() }],
  }));
  const margins = { marginTop: insets.top + SPACING.sm, marginBottom: insets.bottom + SPACING.sm };

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.container]}>
      <Animated.View style={[styles.card, margins, animatedStyle]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            {icon && <Icon name={icon} size={36} color={colors.accent} />}
            <AppText role="heading" variant="headline" style={styles.text}>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="secondaryText" style={styles.text}>
                {message}
              </AppText>
            )}
          </View>
          {children}
          <View style={[styles.actions, actions.length <= 2 && styles.actionRow]}>
            {actions.map((action) => (
              <Button key={action.label} variant="secondary" {...action} style={styles.action} />
            ))}
          </View>
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 330,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, padding: SPACING.xl },
  heading: { alignItems: 'center', gap: SPACING.sm },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  actions: { gap: SPACING.sm },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
}));
