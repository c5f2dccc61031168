import { createTestSong } from '../../test/support/createTestSong';
import { addClips, removeClips } from './clips';

const song = createTestSong([{}, {}]);
const [firstClip, secondClip] = song.clips;

test('removing a clip removes its file', () => {
  expect(Object.keys(removeClips(song, [firstClip]).audioFiles)).toEqual([secondClip.audioFileId]);
});

test('removing a clip keeps a file that another clip refers to', () => {
  const sharingSong = addClips(song, [{ ...firstClip, id: 'copy' }]);
  expect(removeClips(sharingSong, [firstClip]).audioFiles).toBe(song.audioFiles);
});

test('adding a clip keeps the record of a file that the song already has', () => {
  const file = { ...song.audioFiles[firstClip.audioFileId] };
  expect(addClips(song, [{ ...firstClip, id: 'copy' }], [file]).audioFiles).toBe(song.audioFiles);
});
