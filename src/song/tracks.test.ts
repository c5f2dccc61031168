import { createTestSong } from '../../test/support/createTestSong';
import { isTrackAudible } from './mixing';
import { findRecordingTrack, makeTrackAudible, toggleTrackArmed, updateTrack } from './tracks';

const song = createTestSong([{ trackIndex: 0 }, { trackIndex: 2 }]);
const trackIds = song.tracks.map((track) => track.id);

function getArmedIndexes({ tracks }) {
  return tracks.filter((track) => track.armed).map((track) => track.index);
}

describe('updateTrack', () => {
  test('keeps other tracks and the clips by reference', () => {
    const editedSong = updateTrack(song, trackIds[0], { volume: 0.5 });
    expect(editedSong.tracks[1]).toBe(song.tracks[1]);
    expect(editedSong.clips).toBe(song.clips);
  });

  test('returns the same song for the current values', () => {
    expect(updateTrack(song, trackIds[0], { volume: 1, muted: false })).toBe(song);
  });

  test('rejects an unknown trackId', () => {
    expect(() => updateTrack(song, 'other', {})).toThrow('no track with trackId "other"');
  });
});

describe('toggleTrackArmed', () => {
  const armedSong = toggleTrackArmed(song, trackIds[1]);

  test('disarms the previous track', () => {
    expect(getArmedIndexes(toggleTrackArmed(armedSong, trackIds[5]))).toEqual([5]);
  });

  test('disarms the armed track', () => {
    expect(getArmedIndexes(toggleTrackArmed(armedSong, trackIds[1]))).toEqual([]);
  });
});

describe('findRecordingTrack', () => {
  test('prefers the armed track, even one with clips', () => {
    expect(findRecordingTrack(toggleTrackArmed(song, trackIds[2]), []).index).toBe(2);
  });

  test('takes the first empty track that is not busy', () => {
    expect(findRecordingTrack(song, [trackIds[1]]).index).toBe(3);
  });

  test('returns null when all tracks hold audio', () => {
    const fullSong = createTestSong(trackIds.map((_, trackIndex) => ({ trackIndex })));
    expect(findRecordingTrack(fullSong, [])).toBeNull();
  });
});

describe('makeTrackAudible', () => {
  test('unmutes a track and adds it to the solo', () => {
    const mutedSong = updateTrack(song, trackIds[0], { muted: true });
    const soloedSong = updateTrack(mutedSong, trackIds[2], { soloed: true });
    const { tracks } = makeTrackAudible(soloedSong, trackIds[0]);
    const audibleTracks = tracks.filter((track) => isTrackAudible(track, tracks));
    expect(audibleTracks.map((track) => track.index)).toEqual([0, 2]);
  });

  test('resets a volume of 0', () => {
    const silentSong = updateTrack(song, trackIds[0], { volume: 0 });
    expect(makeTrackAudible(silentSong, trackIds[0]).tracks[0].volume).toBe(1);
  });

  test('returns the same song for an audible track', () => {
    expect(makeTrackAudible(song, trackIds[0])).toBe(song);
  });
});
