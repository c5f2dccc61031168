import { moveSelection, reverseSelection } from '@/store/editor/clipThunks';
import { bounceSelection, copySelectionToSong, mergeTracks } from '@/store/editor/renderThunks';
import { commitTrackVolume, toggleArm } from '@/store/editor/trackThunks';
import { undoEdit } from '@/store/history/historyThunks';
import { cancelJob } from '@/store/jobs/jobThunks';
import { selectSongById } from '@/store/library/librarySelectors';
import { deleteSong } from '@/store/library/songThunks';
import { togglePlayback } from '@/store/transport/playbackThunks';

import { createEditorRig } from '../support/createStoreRig';
import { getClipLayout } from '../support/createTestSong';
import { getNoticeMessages, recordFor } from '../support/musician';
import { measureFrequency } from '../support/signals';
import {
  addToneClip,
  createOtherSong,
  getEntryKinds,
  getSelectionLayout,
  listStoredAudioFileIds,
  omitUpdatedAt,
  selectClips,
  switchToSong,
} from './editingRig';

let rig;
let clips;
let sourceFileIds;

beforeEach(async () => {
  rig = await createEditorRig();
  clips = [
    addToneClip(rig, { trackIndex: 1, startBeat: 0 }),
    addToneClip(rig, { trackIndex: 2, startBeat: 6 }),
  ];
  selectClips(rig, ...clips);
  sourceFileIds = await listStoredAudioFileIds(rig);
});

const mergeIntoSecondClipTrack = () => mergeTracks([clips[0].trackId], clips[1].trackId);

describe.each([
  { kind: 'bounce', label: 'Bounce', createThunk: bounceSelection, trackIndex: 1 },
  { kind: 'merge', label: 'Merge', createThunk: mergeIntoSecondClipTrack, trackIndex: 2 },
])('$kind', ({ kind, label, createThunk, trackIndex }) => {
  test('replaces the sources with one selected clip', async () => {
    expect(await rig.dispatch(createThunk())).toBe('completed');
    expect(getClipLayout(rig.getSong())).toEqual([{ trackIndex, startBeat: 0, endBeat: 10 }]);
    expect(getSelectionLayout(rig)).toEqual(getClipLayout(rig.getSong()));
  });

  test('is undone in one step', async () => {
    rig.dispatch(commitTrackVolume(clips[1].trackId, 0.5));
    const song = rig.getSong();
    await rig.dispatch(createThunk());
    rig.dispatch(undoEdit());
    expect(omitUpdatedAt(rig.getSong())).toEqual(omitUpdatedAt(song));
  });

  test('changes nothing when cancelled', async () => {
    const song = rig.getSong();
    const outcome = rig.dispatch(createThunk());
    rig.dispatch(cancelJob());
    expect(await outcome).toBe('cancelled');
    expect(rig.getSong()).toBe(song);
    expect(await listStoredAudioFileIds(rig)).toEqual(sourceFileIds);
  });

  test('changes nothing when a write fails', async () => {
    const song = rig.getSong();
    rig.services.documentFiles.onMutation = ({ operation }) => {
      if (operation === 'write') throw new Error('Simulated write failure');
    };
    expect(await rig.dispatch(createThunk())).toBe('failed');
    expect(rig.getSong()).toBe(song);
    expect(getNoticeMessages(rig)).toEqual([`${label} failed`]);
    expect(await listStoredAudioFileIds(rig)).toEqual(sourceFileIds);
  });

  test('changes nothing when a source clip was edited meanwhile', async () => {
    const outcome = rig.dispatch(createThunk());
    rig.dispatch(reverseSelection());
    const editedSong = rig.getSong();
    expect(await outcome).toBe('failed');
    expect(rig.getSong()).toBe(editedSong);
    expect(await listStoredAudioFileIds(rig)).toEqual(sourceFileIds);
  });

  test('keeps an edit that was made meanwhile on another track', async () => {
    const outcome = rig.dispatch(createThunk());
    const otherClip = addToneClip(rig, { trackIndex: 5 });
    expect(await outcome).toBe('completed');
    expect(rig.getSong().clips).toContain(otherClip);
  });

  test('keeps a recording that finishes meanwhile, with its audio', async () => {
    await recordFor(rig, 1000);
    const outcome = rig.dispatch(createThunk());
    rig.engine.finishCaptureNow();
    await outcome;
    expect(getEntryKinds(rig).slice(-2)).toEqual(['record', kind]);
    expect(await listStoredAudioFileIds(rig)).toEqual(
      [...sourceFileIds, ...Object.keys(rig.getSong().audioFiles)].sort(),
    );
  });

  test('leaves no file when the song was deleted meanwhile', async () => {
    const outcome = rig.dispatch(createThunk());
    rig.dispatch(deleteSong(rig.getSong().id));
    expect(await outcome).toBe('failed');
    expect(await listStoredAudioFileIds(rig)).toEqual([]);
  });

  test('completes in its own song after the user has opened another', async () => {
    const songId = rig.getSong().id;
    const outcome = rig.dispatch(createThunk());
    await switchToSong(rig, createOtherSong(rig));
    await outcome;
    expect(getEntryKinds(rig, songId).at(-1)).toBe(kind);
    expect(rig.getState().editor.selectedClipIds).toEqual([]);
  });
});

test.each([
  ['the volume of a source changed', () => commitTrackVolume(clips[0].trackId, 0.5)],
  ['a clip was moved onto the target', () => moveSelection(0, -1)],
])('a merge fails if %s meanwhile', async (_title, createEdit) => {
  selectClips(rig, addToneClip(rig, { trackIndex: 3 }));
  const outcome = rig.dispatch(mergeIntoSecondClipTrack());
  rig.dispatch(createEdit());
  expect(await outcome).toBe('failed');
});

test('a merge fails and keeps a recording that finishes on its target meanwhile', async () => {
  rig.dispatch(toggleArm(clips[1].trackId));
  await recordFor(rig, 1000);
  const outcome = rig.dispatch(mergeIntoSecondClipTrack());
  rig.engine.finishCaptureNow();
  expect(await outcome).toBe('failed');
  expect(rig.getSong().clips).toHaveLength(3);
});

describe('Copy to song', () => {
  async function copyToNewSong(tempoBpm, fitToTempo) {
    const targetSongId = createOtherSong(rig, tempoBpm);
    await rig.dispatch(copySelectionToSong(targetSongId, { fitToTempo }));
    return selectSongById(rig.getState(), targetSongId);
  }

  test('keeps the start beats and lanes, and shares the files', async () => {
    const targetSong = await copyToNewSong(60, false);
    expect(getClipLayout(targetSong)).toEqual([
      { trackIndex: 1, startBeat: 0, endBeat: 2 },
      { trackIndex: 2, startBeat: 6, endBeat: 8 },
    ]);
    expect(await listStoredAudioFileIds(rig)).toEqual(sourceFileIds);
  });

  test('is one entry in the target song', async () => {
    const targetSong = await copyToNewSong(120, false);
    expect(getEntryKinds(rig, targetSong.id)).toEqual(['paste']);
  });

  test('keeps the selection of the open song', async () => {
    await copyToNewSong(120, false);
    expect(getSelectionLayout(rig)).toEqual(getClipLayout(rig.getSong()));
  });

  test('Fit to tempo keeps the lengths in beats', async () => {
    expect(getClipLayout(await copyToNewSong(60, true))).toEqual(getClipLayout(rig.getSong()));
  });

  test('Fit to tempo shifts the pitch with the tempo', async () => {
    await switchToSong(rig, (await copyToNewSong(90, true)).id);
    await rig.dispatch(togglePlayback());
    await rig.advance(200);
    expect(measureFrequency(rig.device.captureOutput(1000))).toBeCloseTo(330, 1);
  });

  test('Fit to tempo writes no file for the same tempo', async () => {
    await copyToNewSong(120, true);
    expect(await listStoredAudioFileIds(rig)).toEqual(sourceFileIds);
  });

  test('Fit to tempo leaves no file when the target is deleted meanwhile', async () => {
    const targetSongId = createOtherSong(rig, 60);
    const outcome = rig.dispatch(copySelectionToSong(targetSongId, { fitToTempo: true }));
    rig.dispatch(deleteSong(targetSongId));
    expect(await outcome).toBe('failed');
    expect(await listStoredAudioFileIds(rig)).toEqual(sourceFileIds);
  });

  test('Fit to tempo leaves no file when cancelled after the first one', async () => {
    rig.store.subscribe(() => {
      if (rig.getState().job?.progress >= 0.5) rig.dispatch(cancelJob());
    });
    expect((await copyToNewSong(60, true)).clips).toEqual([]);
    expect(await listStoredAudioFileIds(rig)).toEqual(sourceFileIds);
  });
});
