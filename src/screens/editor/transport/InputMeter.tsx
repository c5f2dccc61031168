import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { useAppSelector } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';

import type { Playhead } from '../playhead/usePlayhead';
import { useSharedState } from '../useSharedState';

/** The meter is empty this far below full scale. */
const METER_RANGE_DB = 48;
const ICON_SIZE = 14;

export const InputMeter = memo(function InputMeter({
  playhead,
}: {
  playhead: Playhead;
}): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isInputOpen = useAppSelector((state) => selectEngineStatus(state).isInputOpen);
  const isClipping = useSharedState(playhead.isClipping, false);
  const { inputPeak } = playhead;

  const levelStyle = useAnimatedStyle(() => {
    const fraction = 1 + (20 * Math.log10(inputPeak.get())) / METER_RANGE_DB;
    return { transform: [{ scaleX: Math.min(1, Math.max(0, fraction)) }] };
  });

  const levelLabel = isClipping ? 'Input level, too loud' : 'Input level';
  return (
    <View
      accessible
      role="img"
      aria-label={isInputOpen ? levelLabel : 'Input off'}
      style={styles.meter}
    >
      <Icon
        name={isInputOpen ? 'microphone' : 'microphoneOff'}
        size={ICON_SIZE}
        color={colors.secondaryText}
      />
      <View style={styles.track}>
        <Animated.View style={[styles.level, isClipping && styles.clippingLevel, levelStyle]} />
      </View>
      <View style={styles.mark}>
        {isClipping ? (
          <Icon name="warning" size={ICON_SIZE} color={colors.record} />
        ) : (
          <View style={styles.idleMark} />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  meter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 3, paddingHorizontal: 6 },
  track: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.fill, overflow: 'hidden' },
  level: { flex: 1, backgroundColor: colors.success, transformOrigin: 'left' },
  clippingLevel: { backgroundColor: colors.record },
  mark: { width: ICON_SIZE },
  idleMark: { width: 8, height: 4, borderRadius: 2, backgroundColor: colors.fill },
}));
