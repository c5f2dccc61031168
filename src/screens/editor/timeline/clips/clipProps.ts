import { isTrackAudible } from '@/song/mixing';
import type { AudioFile, Clip, Song } from '@/song/model';
import { convertBeatsToSeconds } from '@/song/timing';

import type { LayeredClip } from '../geometry/clipBoxes';
import { type ClipFrame, getClipFrame } from '../geometry/clipFrame';
import type { DrawnRange } from '../geometry/drawnRange';
import type { Viewport } from '../viewport/viewport';

/** Flat, so that a memoized clip skips every render that does not change it. */
export interface ClipProps extends ClipFrame {
  clip: Clip;
  file: AudioFile;
  trackName: string;
  laneIndex: number;
  layerIndex: number;
  isAudible: boolean;
  pointsPerBeat: number;
  secondsPerPoint: number;
  viewport: Viewport;
}

export function getClipProps(
  layered: LayeredClip,
  song: Song,
  range: DrawnRange,
  viewport: Viewport,
): ClipProps {
  const { clip, laneIndex, layerIndex } = layered;
  const track = song.tracks[laneIndex];
  return {
    ...getClipFrame(layered, layerIndex, range, viewport.laneHeight),
    clip,
    file: song.audioFiles[clip.audioFileId],
    trackName: track.name,
    laneIndex,
    layerIndex,
    isAudible: isTrackAudible(track, song.tracks),
    pointsPerBeat: range.pointsPerBeat,
    secondsPerPoint: convertBeatsToSeconds(1 / range.pointsPerBeat, song.baseTempoBpm),
    viewport,
  };
}
