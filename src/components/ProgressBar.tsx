import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

interface ProgressBarProps {
  /** Shown above the bar, opposite the percentage. */
  label: string;
  /** 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.captions}>
        <AppText variant="subtitle" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="subtitle" color="secondaryText">
          {percent}%
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.sm },
  captions: { flexDirection: 'row', gap: SPACING.md },
  label: { flex: 1 },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.fill },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
}));
