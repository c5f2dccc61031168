import type { Track } from './model';

/** Mute overrides solo; while any track is soloed, only soloed tracks sound. */
export function isTrackAudible(track: Track, tracks: readonly Track[]): boolean {
  return !track.muted && (track.soloed || !tracks.some((other) => other.soloed));
}

export function getTrackGain(track: Track, tracks: readonly Track[]): number {
  return isTrackAudible(track, tracks) ? track.volume : 0;
}
