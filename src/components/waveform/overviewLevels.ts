import type { Clip, Song } from '@/song/model';
import { convertBeatsToSeconds, getClipEndBeat, getSongEndBeat } from '@/song/timing';

import { getBarLevels } from './barLevels';

const MAX_OVERVIEW_ROW_COUNT = 3;

interface OverviewRow {
  trackIndex: number;
  clips: Clip[];
}

/** The first tracks that hold audio. */
export function getOverviewRows(song: Song): OverviewRow[] {
  const usedTrackIds = new Set(song.clips.map((clip) => clip.trackId));
  return song.tracks
    .filter((track) => usedTrackIds.has(track.id))
    .slice(0, MAX_OVERVIEW_ROW_COUNT)
    .map((track) => ({
      trackIndex: track.index,
      clips: song.clips.filter((clip) => clip.trackId === track.id),
    }));
}

/**
 * Spreads the whole song over `barCount` bars and returns the levels of `clips`. A clip is read
 * only if it covers the center of a bar, so a song with many short clips opens few peak files.
 */
export function getOverviewLevels(
  song: Song,
  clips: readonly Clip[],
  barCount: number,
  getPeaks: (clip: Clip) => Uint8Array | null,
): Float32Array {
  const levels = new Float32Array(barCount);
  const beatsPerBar = getSongEndBeat(song) / barCount;
  for (const clip of clips) {
    const startIndex = Math.round(clip.startBeat / beatsPerBar);
    const endIndex = Math.round(getClipEndBeat(clip, song.baseTempoBpm) / beatsPerBar);
    const peaks = endIndex > startIndex ? getPeaks(clip) : null;
    if (peaks === null) continue;
    const clipLevels = getBarLevels(peaks, clip, {
      startSec: convertBeatsToSeconds(startIndex * beatsPerBar - clip.startBeat, song.baseTempoBpm),
      secondsPerBar: convertBeatsToSeconds(beatsPerBar, song.baseTempoBpm),
      barCount: endIndex - startIndex,
    });
    clipLevels.forEach((level, index) => {
      levels[startIndex + index] = Math.max(levels[startIndex + index], level);
    });
  }
  return levels;
}
