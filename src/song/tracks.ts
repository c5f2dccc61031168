import { mergeFields } from './mergeFields';
import type { Clip, Song, Track } from './model';

export function getTrack(song: Song, trackId: string): Track {
  const track = song.tracks.find((candidate) => candidate.id === trackId);
  if (!track) throw new Error(`Song "${song.id}" has no track with trackId "${trackId}"`);
  return track;
}

// Consecutive clips often share a track, so the next two functions look up only a changed trackId.

/** One array per track of `song`, with those of `clips` that lie on it. */
export function groupClipsByTrack(song: Song, clips: readonly Clip[]): Clip[][] {
  const trackIds = song.tracks.map((track) => track.id);
  const groups = trackIds.map((): Clip[] => []);
  let trackIndex = 0;
  for (const clip of clips) {
    if (clip.trackId !== trackIds[trackIndex]) trackIndex = trackIds.indexOf(clip.trackId);
    groups[trackIndex].push(clip);
  }
  return groups;
}

/** The tracks that hold at least one of `clips`, top lane first. */
export function getClipTracks(song: Song, clips: readonly Clip[]): Track[] {
  const trackIds = new Set<string>();
  let previousTrackId: string | undefined;
  for (const { trackId } of clips) {
    if (trackId !== previousTrackId) trackIds.add(trackId);
    previousTrackId = trackId;
  }
  return song.tracks.filter((track) => trackIds.has(track.id));
}

export function updateTrack(
  song: Song,
  trackId: string,
  changes: Partial<Omit<Track, 'id' | 'index'>>,
): Song {
  const track = getTrack(song, trackId);
  const updatedTrack = mergeFields<Track>(track, changes);
  if (updatedTrack === track) return song;
  return { ...song, tracks: song.tracks.map((other) => (other === track ? updatedTrack : other)) };
}

export function findArmedTrack(song: Song): Track | null {
  return song.tracks.find((track) => track.armed) ?? null;
}

/** Arms `trackId` and disarms the previous track, or disarms `trackId` if it is armed. */
export function toggleTrackArmed(song: Song, trackId: string): Song {
  const armedTrack = findArmedTrack(song);
  const disarmedSong = armedTrack ? updateTrack(song, armedTrack.id, { armed: false }) : song;
  return updateTrack(disarmedSong, trackId, { armed: armedTrack?.id !== trackId });
}

/** The armed track, or else the first one that has no clips and is not in `busyTrackIds`. */
export function findRecordingTrack(song: Song, busyTrackIds: readonly string[]): Track | null {
  const usedTracks = getClipTracks(song, song.clips);
  const isFree = (track: Track): boolean =>
    !usedTracks.includes(track) && !busyTrackIds.includes(track.id);
  return findArmedTrack(song) ?? song.tracks.find(isFree) ?? null;
}

/** Unmutes the track, adds it to an active solo, and resets a volume of 0 to 1. */
export function makeTrackAudible(song: Song, trackId: string): Song {
  const { volume } = getTrack(song, trackId);
  return updateTrack(song, trackId, {
    muted: false,
    soloed: song.tracks.some((track) => track.soloed),
    volume: volume === 0 ? 1 : volume,
  });
}
