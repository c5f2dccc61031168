import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BAR_PITCH, BAR_WIDTH, createBarPath } from './barPath';

interface WaveformBarsProps {
  levels: Float32Array;
  height: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

export function WaveformBars({ levels, height, color, style }: WaveformBarsProps): ReactElement {
  return (
    <Svg width={levels.length * BAR_PITCH} height={height} style={style}>
      <Path
        testID="waveform-bars"
        d={createBarPath(levels, height)}
        fill="none"
        stroke={color}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
