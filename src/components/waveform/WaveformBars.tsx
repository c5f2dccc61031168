import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { BAR_WIDTH } from './barPath';

interface WaveformBarsProps {
  /** One or more results of `createBarPath`. */
  path: string;
  color: string;
}

/** Must be rendered inside an `Svg`. */
export function WaveformBars({ path, color }: WaveformBarsProps): ReactElement {
  return (
    <Path
      testID="waveform-bars"
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={BAR_WIDTH}
      strokeLinecap="round"
    />
  );
}
