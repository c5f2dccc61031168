import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { Viewport } from '../viewport/viewport';
import type { LoopDisplay } from './useLoopDisplay';
import { useRangeStyle } from './useRangeStyle';

/** The faint column over the lanes between the loop points. */
export const LoopColumn = memo(function LoopColumn(props: {
  viewport: Viewport;
  loop: LoopDisplay;
}): ReactElement {
  const styles = useStyles();
  const rangeStyle = useRangeStyle(props.viewport, props.loop.shownRange);
  return (
    <Animated.View testID="loop-column" style={[styles.column, rangeStyle]}>
      <View style={[styles.fill, props.loop.state === 'off' ? styles.off : styles.on]} />
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  column: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  fill: { flex: 1, marginHorizontal: -1, borderLeftWidth: 1.5, borderRightWidth: 1.5 },
  on: { borderColor: colors.loop, backgroundColor: applyAlpha(colors.loop, 0.04) },
  off: { borderColor: colors.fill },
}));
