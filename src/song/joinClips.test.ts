import { createTestSong, getClipLayout } from '../../test/support/createTestSong';
import { applyBounce, applyMerge } from './joinClips';
import { isTrackAudible } from './mixing';
import { updateTrack } from './tracks';

const audio = { audioFile: { id: 'joined' }, startBeat: 2, durationSec: 3 };
const song = createTestSong([
  { trackIndex: 4, startBeat: 2, reversed: true, gain: 0.5 },
  { trackIndex: 2, startBeat: 4 },
]);

function mergeIntoFirstTrack(changesByTrackIndex) {
  let mixedSong = song;
  for (const [trackIndex, changes] of Object.entries(changesByTrackIndex)) {
    mixedSong = updateTrack(mixedSong, song.tracks[trackIndex].id, changes);
  }
  return applyMerge(mixedSong, song.clips, audio, 'clip', song.tracks[0].id);
}

test('a bounce replaces its sources with one clip on the top source track', () => {
  expect(getClipLayout(applyBounce(song, song.clips, audio, 'clip'))).toEqual([
    { trackIndex: 2, startBeat: 2, endBeat: 8 },
  ]);
});

test('a bounced clip plays its file forward at gain 1', () => {
  expect(applyBounce(song, song.clips, audio, 'clip').clips[0]).toMatchObject({
    audioFileId: 'joined',
    offsetSec: 0,
    reversed: false,
    gain: 1,
  });
});

test('a merge replaces its sources with one clip on the target track', () => {
  expect(getClipLayout(mergeIntoFirstTrack({}))).toEqual([
    { trackIndex: 0, startBeat: 2, endBeat: 8 },
  ]);
});

test('a merge resets the volume of the target', () => {
  expect(mergeIntoFirstTrack({ 0: { volume: 0.4 } }).tracks[0].volume).toBe(1);
});

test('a merge of soloed tracks stays audible', () => {
  const { tracks } = mergeIntoFirstTrack({ 2: { soloed: true }, 4: { soloed: true } });
  expect(isTrackAudible(tracks[0], tracks)).toBe(true);
});

test('a merge of muted tracks leaves a muted target muted', () => {
  const muted = { muted: true };
  expect(mergeIntoFirstTrack({ 0: muted, 2: muted, 4: muted }).tracks[0].muted).toBe(true);
});
