import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Song } from '@/song/model';
import { convertBeatsToSeconds } from '@/song/timing';
import { getTrack } from '@/song/tracks';
import { useTheme } from '@/theme/ThemeContext';
import { RADIUS } from '@/theme/tokens';

import { formatClipTitle } from '../descriptions';
import { doRangesOverlap } from '../geometry/clipBoxes';
import { getClipFrame } from '../geometry/clipFrame';
import type { DrawnRange } from '../geometry/drawnRange';
import { useRecordingPreviews } from '../useRecordingPreviews';
import type { Viewport } from '../viewport/viewport';
import { ClipTitle } from './ClipTitle';
import { Waveform } from './Waveform';

interface RecordingLayerProps {
  song: Song;
  range: DrawnRange;
  viewport: Viewport;
}

/** The clips that are being recorded, with their live waveforms. */
export function RecordingLayer({ song, range, viewport }: RecordingLayerProps): ReactElement[] {
  const { colors } = useTheme();
  const { pointsPerBeat } = range;
  const previews = useRecordingPreviews().filter((preview) => doRangesOverlap(preview, range));

  return previews.map((preview) => {
    const track = getTrack(song, preview.trackId);
    const box = { ...preview, laneIndex: track.index };
    const { hiddenWidth, ...frame } = getClipFrame(box, 0, range, viewport.laneHeight);
    const span = {
      offsetSec: convertBeatsToSeconds(
        preview.startBeat - preview.peaksStartBeat,
        song.baseTempoBpm,
      ),
      durationSec: convertBeatsToSeconds(preview.endBeat - preview.startBeat, song.baseTempoBpm),
      reversed: false,
      gain: 1,
    };
    const detail = preview.layerCount > 1 ? `layer ${preview.layerCount}` : 'recording';
    return (
      <View
        key={preview.id}
        accessible
        role="img"
        aria-label={`Recording on ${track.name}`}
        style={[styles.clip, frame, { backgroundColor: colors.recordTint }]}
      >
        <Waveform
          parts={[
            {
              peaks: preview.peaks,
              span,
              originX: -hiddenWidth,
              startX: 0,
              endX: frame.width,
              top: 0,
              height: frame.height,
            },
          ]}
          secondsPerPoint={convertBeatsToSeconds(1 / pointsPerBeat, song.baseTempoBpm)}
          color={colors.record}
        />
        <ClipTitle
          title={formatClipTitle(track.name, [detail])}
          color={colors.recordText}
          left={frame.left}
          width={frame.width}
          pointsPerBeat={pointsPerBeat}
          viewport={viewport}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', borderRadius: RADIUS.clip, overflow: 'hidden' },
});
