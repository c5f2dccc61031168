import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useAppSelector } from '@/store/hooks';
import { selectIsRecording } from '@/store/transport/transportSelectors';
import { useTheme } from '@/theme/ThemeContext';

import { LOOP_ROW_HEIGHT, RULER_HEIGHT } from './geometry/dimensions';
import { clampValue } from './geometry/viewRange';
import type { Viewport } from './viewport/viewport';

const DOT_SIZE = 7;

export const PlayheadLine = memo(function PlayheadLine(props: {
  viewport: Viewport;
  beat: SharedValue<number>;
}): ReactElement {
  const { beat } = props;
  const { scrollBeat, pointsPerBeat, width } = props.viewport;
  const { colors } = useTheme();
  const isRecording = useAppSelector(selectIsRecording);
  const colorStyle = { backgroundColor: isRecording ? colors.record : colors.accent };
  const positionStyle = useAnimatedStyle(() => {
    const x = (beat.get() - scrollBeat.get()) * pointsPerBeat.get();
    return { transform: [{ translateX: clampValue(x, -DOT_SIZE, width + DOT_SIZE) }] };
  });
  return (
    <Animated.View testID="playhead" style={[styles.playhead, positionStyle]}>
      <View style={[styles.dot, colorStyle]} />
      <View testID="playhead-line" style={[styles.line, colorStyle]} />
      <View style={[styles.dot, colorStyle]} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    top: LOOP_ROW_HEIGHT - DOT_SIZE / 2,
    bottom: RULER_HEIGHT - DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  line: { flex: 1, width: 2, marginVertical: -1 },
});
