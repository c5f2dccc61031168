import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TimeSignature } from '@/song/model';
import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getGridLines } from '../geometry/gridLines';
import type { DrawnRange } from '../geometry/drawnRange';

const Line = memo(function Line(props: { left: number; isBarLine: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID={props.isBarLine ? 'bar-line' : 'beat-line'}
      style={[styles.line, props.isBarLine && styles.barLine, { left: props.left }]}
    />
  );
});

interface GridProps {
  range: DrawnRange;
  timeSignature: TimeSignature;
}

export const Grid = memo(function Grid({ range, timeSignature }: GridProps): ReactElement[] {
  return getGridLines(range, timeSignature).map(({ beat, isBarLine }) => (
    <Line key={beat} left={beat * range.pointsPerBeat} isBarLine={isBarLine} />
  ));
});

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    marginLeft: -1,
    backgroundColor: applyAlpha(colors.text, 0.045),
  },
  barLine: { backgroundColor: applyAlpha(colors.text, 0.15) },
}));
