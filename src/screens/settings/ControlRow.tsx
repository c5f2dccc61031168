import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/theme/tokens';

interface ControlRowProps {
  title?: string;
  value?: string;
  /** A full-width control that has its own accessible name and value. */
  children: ReactNode;
}

export function ControlRow({ title, value, children }: ControlRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {title !== undefined && (
        <View aria-hidden style={styles.captions}>
          <AppText variant="control" style={styles.title}>
            {title}
          </AppText>
          {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  captions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
