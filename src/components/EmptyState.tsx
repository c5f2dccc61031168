import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
}

/** Fills its parent and centers its content. */
export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Icon name={icon} size={56} color={colors.disabled} />
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { maxWidth: 300, textAlign: 'center' },
  action: { marginTop: SPACING.md, paddingHorizontal: 28, borderRadius: 28 },
});
