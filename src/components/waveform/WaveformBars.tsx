import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { BAR_WIDTH, createBarPath } from './barPath';

interface WaveformBarsProps {
  levels: Float32Array;
  height: number;
  /** Position in the parent `Svg`. */
  top?: number;
  color: string;
}

/** One row of bars. Must be rendered inside an `Svg`. */
export function WaveformBars({ levels, height, top, color }: WaveformBarsProps): ReactElement {
  return (
    <Path
      testID="waveform-bars"
      d={createBarPath(levels, height, top)}
      fill="none"
      stroke={color}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    />
  );
}
