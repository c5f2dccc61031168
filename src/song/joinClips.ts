import { addClips, createClip, removeClips } from './clips';
import { isTrackAudible } from './mixing';
import type { AudioFile, Clip, Song } from './model';
import { getClipTracks, makeTrackAudible, updateTrack } from './tracks';

/** The mix of several clips, in a new file. */
export interface JoinedAudio {
  audioFile: AudioFile;
  startBeat: number;
  durationSec: number;
}

function joinClips(
  song: Song,
  sourceClips: readonly Clip[],
  { audioFile, startBeat, durationSec }: JoinedAudio,
  { id, trackId }: Pick<Clip, 'id' | 'trackId'>,
): Song {
  const joinedClip = { ...createClip(audioFile, { id, trackId, startBeat }), durationSec };
  return addClips(removeClips(song, sourceClips), [joinedClip], [audioFile]);
}

/** Replaces `sourceClips` with one clip on the top track among theirs. */
export function applyBounce(
  song: Song,
  sourceClips: readonly Clip[],
  audio: JoinedAudio,
  clipId: string,
): Song {
  const [topTrack] = getClipTracks(song, sourceClips);
  return joinClips(song, sourceClips, audio, { id: clipId, trackId: topTrack.id });
}

/**
 * Replaces `sourceClips` with one clip on `targetTrackId`. `audio` includes the track volumes, so
 * the target's volume becomes 1. If any source was audible, the target is made audible too.
 */
export function applyMerge(
  song: Song,
  sourceClips: readonly Clip[],
  audio: JoinedAudio,
  clipId: string,
  targetTrackId: string,
): Song {
  const joinedSong = joinClips(song, sourceClips, audio, { id: clipId, trackId: targetTrackId });
  const mergedSong = updateTrack(joinedSong, targetTrackId, { volume: 1 });
  const sourceTracks = getClipTracks(song, sourceClips);
  const wasAudible = sourceTracks.some((track) => isTrackAudible(track, song.tracks));
  return wasAudible ? makeTrackAudible(mergedSong, targetTrackId) : mergedSong;
}
