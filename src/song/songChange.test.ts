import { createTestSong } from '../../test/support/createTestSong';
import { moveClips, reverseClips } from './clipEdits';
import { addClips, removeClips } from './clips';
import { applySongChange, diffSongs, revertSongChange } from './songChange';
import { updateTrack } from './tracks';

const song = createTestSong([{}, {}, {}, {}]);
const trackId = song.tracks[0].id;

test('a change holds only the clips that differ', () => {
  const { beforeSnapshot } = diffSongs(song, reverseClips(song, [song.clips[2]]));
  expect(beforeSnapshot.clips).toEqual([song.clips[2]]);
});

test('a name or an armed track is not a change', () => {
  expect(diffSongs(song, updateTrack(song, trackId, { name: 'Bass', armed: true }))).toBeNull();
});

test('reverting a deletion restores the stacking order and the files', () => {
  const editedSong = removeClips(song, [song.clips[0], song.clips[2]]);
  expect(revertSongChange(editedSong, diffSongs(song, editedSong))).toEqual(song);
});

test('applying a move restores the stacking order after it', () => {
  const editedSong = moveClips(song, [song.clips[1]], 1, 0);
  expect(applySongChange(song, diffSongs(song, editedSong))).toEqual(editedSong);
});

test('reverting keeps a clip that was added outside the history', () => {
  const editedSong = reverseClips(song, [song.clips[1]]);
  const laterClip = { ...song.clips[0], id: 'later' };
  const { clips } = revertSongChange(
    addClips(editedSong, [laterClip]),
    diffSongs(song, editedSong),
  );
  expect(clips).toEqual([...song.clips, laterClip]);
});

test('reverting a mute keeps the clips and the files by reference', () => {
  const editedSong = updateTrack(song, trackId, { muted: true });
  const revertedSong = revertSongChange(editedSong, diffSongs(song, editedSong));
  expect(revertedSong.clips).toBe(song.clips);
  expect(revertedSong.audioFiles).toBe(song.audioFiles);
});

test('reverting one track field keeps later changes to the others', () => {
  const editedSong = updateTrack(song, trackId, { muted: true });
  const laterSong = updateTrack(editedSong, trackId, { name: 'Bass', armed: true });
  const [track] = revertSongChange(laterSong, diffSongs(song, editedSong)).tracks;
  expect(track).toMatchObject({ muted: false, name: 'Bass', armed: true });
});

test('reverting one loop point restores both, so that the region stays valid', () => {
  const editedSong = { ...song, loopEndBeat: 8 };
  const laterSong = { ...song, loopStartBeat: 20, loopEndBeat: 24 };
  expect(revertSongChange(laterSong, diffSongs(song, editedSong))).toEqual(song);
});

test('reverting the loop switch keeps later loop points', () => {
  const editedSong = { ...song, loopEnabled: true };
  const laterSong = { ...editedSong, loopEndBeat: 24 };
  expect(revertSongChange(laterSong, diffSongs(song, editedSong))).toMatchObject({
    loopEnabled: false,
    loopEndBeat: 24,
  });
});

test('reverting a change of the base tempo restores both tempos', () => {
  const slowedSong = { ...song, tempoBpm: 100 };
  const editedSong = { ...slowedSong, baseTempoBpm: 100 };
  const laterSong = { ...editedSong, tempoBpm: 80 };
  expect(revertSongChange(laterSong, diffSongs(slowedSong, editedSong))).toEqual(slowedSong);
});
