import * as fc from 'fast-check';

import { getClipIds } from '@/song/clips';
import { SAMPLE_RATE } from '@/song/timing';
import { getAudioPath } from '@/storage/paths';
import { songSchema } from '@/storage/songSchema';
import * as clipThunks from '@/store/editor/clipThunks';
import { bounceSelection, copySelectionToSong, mergeTracks } from '@/store/editor/renderThunks';
import * as trackThunks from '@/store/editor/trackThunks';
import { selectCanRedo, selectCanUndo } from '@/store/history/historySelectors';
import { redoEdit, undoEdit } from '@/store/history/historyThunks';
import { deleteSong, duplicateSong } from '@/store/library/songThunks';
import { seekToBeat } from '@/store/transport/playbackThunks';

import { createEditorRig } from '../support/createStoreRig';
import {
  addToneClip,
  createOtherSong,
  listStoredAudioFileIds,
  omitUpdatedAt,
  selectClips,
} from './editingRig';

const getTrackId = (rig, trackIndex) => rig.getSong().tracks[trackIndex].id;

/** Each returns a thunk, or acts on the rig itself. */
const EDITS = {
  add: (rig, { trackIndex, beats }) => {
    addToneClip(rig, { trackIndex, startBeat: Math.abs(beats), beatCount: 2 });
  },
  cut: clipThunks.cutSelection,
  copy: clipThunks.copySelection,
  paste: clipThunks.pasteClips,
  delete: clipThunks.deleteSelection,
  reverse: clipThunks.reverseSelection,
  split: clipThunks.splitSelection,
  duplicate: (_rig, { flag }) => clipThunks.duplicateSelection(flag ? 1 : 2),
  move: (_rig, { beats, trackIndex }) => clipThunks.moveSelection(beats, trackIndex - 4),
  trim: (_rig, { beats, flag }) => clipThunks.trimSelection(flag ? 'start' : 'end', beats / 2),
  gain: (_rig, { beats }) => clipThunks.setSelectionGain(Math.abs(beats)),
  bounce: bounceSelection,
  merge: (rig, { trackIndex }) =>
    mergeTracks([getTrackId(rig, 0), getTrackId(rig, 1)], getTrackId(rig, trackIndex)),
  mute: (rig, { trackIndex }) => trackThunks.toggleMute(getTrackId(rig, trackIndex)),
  solo: (rig, { trackIndex }) => trackThunks.toggleSolo(getTrackId(rig, trackIndex)),
  dragVolume: (rig, { trackIndex, beats }) =>
    trackThunks.previewTrackVolume(getTrackId(rig, trackIndex), Math.abs(beats)),
  releaseVolume: (rig, { trackIndex, beats }) =>
    trackThunks.commitTrackVolume(getTrackId(rig, trackIndex), Math.abs(beats)),
  undo: undoEdit,
  redo: redoEdit,
  duplicateSong: (rig) => duplicateSong(rig.getSong().id),
  copyToSong: (rig, { trackIndex }) =>
    copySelectionToSong(createOtherSong(rig, 200), { fitToTempo: trackIndex < 2 }),
  deleteOtherSong: (rig) => {
    const songId = Object.keys(rig.getState().library.songs).find((id) => id !== rig.getSong().id);
    return songId && deleteSong(songId);
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  /** Bit n selects every clip whose index modulo 4 is n. 0 keeps the selection. */
  selectionMask: fc.nat(15),
  beats: fc.oneof(
    fc.integer({ min: -3, max: 3 }),
    fc.integer({ min: -3000, max: 3000 }).map((value) => value / 997),
  ),
  trackIndex: fc.nat(7),
  flag: fc.boolean(),
});
const stepsArbitrary = fc.array(fc.noBias(stepArbitrary), { maxLength: 30, size: 'max' });

async function runStep(rig, step) {
  const clips = rig.getSong().clips.filter((_, index) => step.selectionMask & (1 << (index % 4)));
  if (clips.length > 0) selectClips(rig, ...clips.slice(0, 8));
  rig.dispatch(seekToBeat(Math.abs(step.beats)));
  const thunk = EDITS[step.name](rig, step);
  if (thunk) await rig.dispatch(thunk);
}

/** Runs random sequences, each on a new song with three clips. */
function checkSequences(seed, checkSequence) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const rig = await createEditorRig({ song: { tempoBpm: 233 } });
      const emptySong = rig.getSong();
      for (const trackIndex of [0, 1, 1]) addToneClip(rig, { trackIndex, beatCount: 3 });
      await checkSequence(rig, steps, emptySong);
    }),
    { seed, numRuns: 25 },
  );
}

function undoAll(rig) {
  let undoCount = 0;
  for (; selectCanUndo(rig.getState()); undoCount++) rig.dispatch(undoEdit());
  return undoCount;
}

/** Every file of every version that a user can reach, found by visiting each version. */
function collectReachableFileIds(rig) {
  const fileIds = new Set(rig.getState().clipboard?.clips.map((clip) => clip.audioFileId));
  const addSongFiles = (song) => song.clips.forEach((clip) => fileIds.add(clip.audioFileId));
  undoAll(rig);
  Object.values(rig.getState().library.songs).forEach(addSongFiles);
  while (selectCanRedo(rig.getState())) {
    rig.dispatch(redoEdit());
    addSongFiles(rig.getSong());
  }
  return [...fileIds].sort();
}

function expectValidSong(song) {
  expect(songSchema.safeParse(song).error).toBeUndefined();
  const usedFileIds = new Set(song.clips.map((clip) => clip.audioFileId));
  expect(new Set(Object.keys(song.audioFiles))).toEqual(usedFileIds);
  const invalidClips = song.clips.filter(
    ({ startBeat, offsetSec, durationSec, audioFileId }) =>
      Math.min(startBeat, offsetSec) < 0 ||
      durationSec <= 0 ||
      offsetSec + durationSec > song.audioFiles[audioFileId].lengthSec + 2 / SAMPLE_RATE,
  );
  expect(invalidClips).toEqual([]);
}

test('undoing all restores the song', () =>
  checkSequences(1, async (rig, steps, emptySong) => {
    for (const step of steps) await runStep(rig, step);
    undoAll(rig);
    expect(omitUpdatedAt(rig.getSong())).toEqual(omitUpdatedAt(emptySong));
  }));

test('redoing all restores the result', () =>
  checkSequences(2, async (rig, steps) => {
    for (const step of steps) await runStep(rig, step);
    const editedSong = rig.getSong();
    for (let redoCount = undoAll(rig); redoCount > 0; redoCount--) rig.dispatch(redoEdit());
    expect(omitUpdatedAt(rig.getSong())).toEqual(omitUpdatedAt(editedSong));
  }));

test('every step leaves valid songs and a valid selection', () =>
  checkSequences(3, async (rig, steps) => {
    for (const step of steps) {
      await runStep(rig, step);
      Object.values(rig.getState().library.songs).forEach(expectValidSong);
      const { selectedClipIds } = rig.getState().editor;
      expect(getClipIds(rig.getSong().clips)).toEqual(expect.arrayContaining(selectedClipIds));
    }
  }));

test('the files on disk are exactly those that can be reached', () =>
  checkSequences(4, async (rig, steps) => {
    let storedFileIds = await listStoredAudioFileIds(rig);
    for (const step of steps) {
      await runStep(rig, step);
      storedFileIds = await listStoredAudioFileIds(rig);
    }
    expect(storedFileIds).toEqual(collectReachableFileIds(rig));
    const files = rig.services.documentFiles;
    expect(storedFileIds.filter((id) => !files.exists(getAudioPath(id)))).toEqual([]);
  }));
