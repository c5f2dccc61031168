import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/theme/tokens';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

export function LoadingRows(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading songs" aria-busy>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.name} />
          <View style={styles.description} />
          <View style={styles.waveform} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.sm, padding: SPACING.lg },
  name: { width: 140, height: 16, borderRadius: RADIUS.clip, backgroundColor: colors.fill },
  description: { width: 220, height: 12, borderRadius: RADIUS.clip, backgroundColor: colors.fill },
  waveform: { height: TOUCH_TARGET, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
