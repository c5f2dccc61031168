import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { type AudioSpan, getBarLevels } from '@/components/waveform/barLevels';
import { BAR_PITCH } from '@/components/waveform/barPath';
import { WaveformBars } from '@/components/waveform/WaveformBars';

import { CLIP_HEADER_HEIGHT } from '../geometry/dimensions';
import { getWaveformSegments, type WaveformSegment } from '../geometry/waveformSegments';

const BOTTOM_PADDING = 3;

interface WaveformSource {
  peaks: Uint8Array;
  span: AudioSpan;
  secondsPerPoint: number;
  /** Height of the clip, including its header. */
  clipHeight: number;
  color: string;
}

interface ClipWaveformProps extends WaveformSource {
  /** The part to draw, in points from the start of `span`. */
  startX: number;
  endX: number;
  /** Position of the start of `span` in the parent view. */
  originX: number;
}

const Segment = memo(function Segment(
  props: WaveformSource & WaveformSegment & { originX: number },
): ReactElement {
  const { startX, barCount, secondsPerPoint } = props;
  const levels = getBarLevels(props.peaks, props.span, {
    startSec: startX * secondsPerPoint,
    secondsPerBar: BAR_PITCH * secondsPerPoint,
    barCount,
  });
  const height = props.clipHeight - CLIP_HEADER_HEIGHT - BOTTOM_PADDING;
  return (
    <Svg
      width={barCount * BAR_PITCH}
      height={height}
      style={[styles.segment, { left: props.originX + startX }]}
    >
      <WaveformBars levels={levels} height={height} color={props.color} />
    </Svg>
  );
});

/** Draws in segments of a fixed width, so that scrolling adds segments and keeps the others. */
export function ClipWaveform({ startX, endX, ...source }: ClipWaveformProps): ReactElement[] {
  return getWaveformSegments(startX, endX).map((segment) => (
    <Segment key={segment.startX} {...source} {...segment} />
  ));
}

const styles = StyleSheet.create({
  // The bars never leave their segment, and a clipping region per segment slows down scrolling.
  segment: { position: 'absolute', top: CLIP_HEADER_HEIGHT, overflow: 'visible' },
});
