import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS } from '@/theme/tokens';

import { formatClipTitle, listClipDetails } from '../descriptions';
import { CLIP_HEADER_HEIGHT } from '../geometry/dimensions';
import { getClipColors } from './clipColors';
import type { ClipProps } from './clipProps';
import { ClipTitle } from './ClipTitle';
import { usePeaks } from './usePeaks';
import { Waveform } from './Waveform';

const HANDLE_WIDTH = 9;
/** A narrower clip would be all handles. Its edges can still be dragged. */
const MIN_WIDTH_WITH_HANDLES = 4 * HANDLE_WIDTH;

interface SelectedClipViewProps extends ClipProps {
  /** Moves the edges of the body during a trim. */
  edgeStyle: AnimatedStyle<ViewStyle>;
  /** Keeps the waveform in place while the left edge moves. */
  contentStyle: AnimatedStyle<ViewStyle>;
  /** Points of waveform to draw beyond the frame, for a trim that extends the clip. */
  extraStartWidth: number;
  extraEndWidth: number;
}

/** Drawn over the clip's `ClipView`, which stays the element that a screen reader focuses. */
export const SelectedClipView = memo(function SelectedClipView(
  props: SelectedClipViewProps,
): ReactElement {
  const { clip, left, top, width, height, hiddenWidth, layerIndex, isAudible } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const peaks = usePeaks(props.file);
  const isMissing = peaks === 'missing';
  const details = listClipDetails(clip, { layerIndex, isMissing, isAudible });
  const clipColors = getClipColors(colors, props.laneIndex, { isAudible, isMissing });

  return (
    <View testID="selected-clip" style={[styles.frame, { left, top, width, height }]}>
      <Animated.View style={[styles.body, props.edgeStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, props.contentStyle]}>
          {typeof peaks !== 'string' && (
            <Waveform
              parts={[
                {
                  peaks,
                  span: clip,
                  originX: -hiddenWidth,
                  startX: -props.extraStartWidth,
                  endX: width + props.extraEndWidth,
                  top: 0,
                  height,
                },
              ]}
              secondsPerPoint={props.secondsPerPoint}
              color={clipColors.stroke}
            />
          )}
        </Animated.View>
        <View
          style={[
            styles.outline,
            { backgroundColor: clipColors.body, borderColor: clipColors.header },
          ]}
        />
        <View style={[styles.header, { backgroundColor: clipColors.header }]}>
          <ClipTitle
            title={formatClipTitle(props.trackName, details)}
            color={colors.onTrackFill}
            left={left}
            width={width}
            pointsPerBeat={props.pointsPerBeat}
            viewport={props.viewport}
          />
        </View>
        {width >= MIN_WIDTH_WITH_HANDLES && (
          <>
            <View style={[styles.handle, styles.startHandle]}>
              <View style={styles.grip} />
            </View>
            <View style={[styles.handle, styles.endHandle]}>
              <View style={styles.grip} />
            </View>
          </>
        )}
      </Animated.View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { position: 'absolute' },
  body: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADIUS.clip,
    backgroundColor: colors.lanes,
    overflow: 'hidden',
  },
  outline: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.clip, borderWidth: 1.5 },
  header: { height: CLIP_HEADER_HEIGHT },
  handle: {
    position: 'absolute',
    top: CLIP_HEADER_HEIGHT,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.loop,
  },
  startHandle: { left: 0 },
  endHandle: { right: 0 },
  grip: { width: 2, height: 12, borderRadius: 1, backgroundColor: colors.onLoop, opacity: 0.55 },
}));
