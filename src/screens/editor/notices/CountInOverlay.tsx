import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import type { Song } from '@/song/model';
import { getBeatsPerBar } from '@/song/timing';
import { useAppSelector } from '@/store/hooks';
import { selectEngineStatus } from '@/store/transport/transportSelectors';
import { applyAlpha } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { DURATION_MS } from '@/theme/tokens';

import type { Playhead } from '../playhead/usePlayhead';
import { useSharedState } from '../useSharedState';

interface CountInOverlayProps {
  song: Song;
  playhead: Playhead;
}

/** Counts each bar of the count-in as a musician does. Touches pass through it. */
export function CountInOverlay({ song, playhead }: CountInOverlayProps): ReactElement | null {
  const styles = useStyles();
  const isCountingIn = useAppSelector((state) => selectEngineStatus(state).mode === 'countIn');
  const countInBeat = useSharedState(playhead.countInBeat, 0);
  if (!isCountingIn) return null;

  return (
    <View testID="count-in" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.numeralBox}>
        {countInBeat > 0 && (
          <Animated.View key={countInBeat} entering={ZoomIn.duration(DURATION_MS.fast / 2)}>
            <AppText allowFontScaling={false} style={styles.numeral}>
              {((countInBeat - 1) % getBeatsPerBar(song.timeSignature)) + 1}
            </AppText>
          </Animated.View>
        )}
      </View>
      <AppText variant="row" color="secondaryText">
        Get ready
      </AppText>
    </View>
  );
}

const NUMERAL_HEIGHT = 160;

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: applyAlpha(colors.editorBackground, 0.84),
    pointerEvents: 'none',
  },
  numeralBox: { height: NUMERAL_HEIGHT },
  numeral: { fontSize: 144, lineHeight: NUMERAL_HEIGHT, fontWeight: '200' },
}));
