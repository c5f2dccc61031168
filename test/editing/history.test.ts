import {
  deleteSelection,
  moveSelection,
  reverseSelection,
  setSelectionGain,
  trimSelection,
} from '@/store/editor/clipThunks';
import { resetTempo, setLoopRegion, setTempo, toggleLoop } from '@/store/editor/songControlThunks';
import {
  commitTrackVolume,
  previewTrackVolume,
  renameTrack,
  toggleArm,
  toggleMute,
  toggleSolo,
} from '@/store/editor/trackThunks';
import { selectCanRedo, selectCanUndo } from '@/store/history/historySelectors';
import { redoEdit, undoEdit } from '@/store/history/historyThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { createEditorRig } from '../support/createStoreRig';
import { getNoticeMessages, recordFor } from '../support/musician';
import {
  addToneClip,
  createOtherSong,
  getEntryKinds,
  omitUpdatedAt,
  selectClips,
  switchToSong,
} from './editingRig';

let rig;
let trackId;

beforeEach(async () => {
  rig = await createEditorRig();
  trackId = rig.getSong().tracks[0].id;
});

function getVolume() {
  return rig.getSong().tracks[0].volume;
}

async function recordLoop(durationMs) {
  await recordFor(rig, durationMs);
  await rig.advance(1000);
}

describe('undo and redo', () => {
  test('both are disabled in a new song', () => {
    expect([selectCanUndo(rig.getState()), selectCanRedo(rig.getState())]).toEqual([false, false]);
  });

  test('after 105 edits, undo is available 100 times', () => {
    for (let index = 0; index < 105; index++) rig.dispatch(commitTrackVolume(trackId, index / 200));
    let undoCount = 0;
    for (; selectCanUndo(rig.getState()); undoCount++) rig.dispatch(undoEdit());
    expect(undoCount).toBe(100);
    expect(getVolume()).toBe(4 / 200);
  });

  test('an edit after an undo drops the redo entries', () => {
    rig.dispatch(toggleMute(trackId));
    rig.dispatch(undoEdit());
    rig.dispatch(toggleSolo(trackId));
    expect(selectCanRedo(rig.getState())).toBe(false);
  });

  test('each song has its own stack', async () => {
    const songId = rig.getSong().id;
    rig.dispatch(toggleMute(trackId));
    await switchToSong(rig, createOtherSong(rig));
    expect(selectCanUndo(rig.getState())).toBe(false);
    await switchToSong(rig, songId);
    expect(selectCanUndo(rig.getState())).toBe(true);
  });

  test('undoing a trim leaves a later loop move and tempo change alone', () => {
    selectClips(rig, addToneClip(rig));
    rig.dispatch(trimSelection('end', -1));
    rig.dispatch(setLoopRegion(2, 6));
    rig.dispatch(setTempo(90));
    rig.dispatch(undoEdit());
    expect(rig.getSong()).toMatchObject({ loopStartBeat: 2, loopEndBeat: 6, tempoBpm: 90 });
  });

  test('undoing a first loop restores the region', async () => {
    const song = rig.getSong();
    await recordLoop(2000);
    expect(rig.getSong()).toMatchObject({ loopEndBeat: 4, loopEnabled: true });
    rig.dispatch(undoEdit());
    expect(omitUpdatedAt(rig.getSong())).toEqual(omitUpdatedAt(song));
  });

  test('undoing a first loop that set the tempo restores both tempos', async () => {
    rig = await createEditorRig({ settings: { tempoFromFirstLoop: true } });
    await recordLoop(2400);
    expect(rig.getSong().baseTempoBpm).toBeCloseTo(100, 0);
    rig.dispatch(undoEdit());
    expect(rig.getSong()).toMatchObject({ tempoBpm: 120, baseTempoBpm: 120 });
  });

  test('repeated steps show one notice, which names the last step', () => {
    selectClips(rig, addToneClip(rig));
    rig.dispatch(reverseSelection());
    rig.dispatch(deleteSelection());
    rig.dispatch(undoEdit());
    rig.dispatch(undoEdit());
    expect(getNoticeMessages(rig)).toEqual(['Undid reverse']);
  });
});

describe('entries', () => {
  test('volume, mute and solo are trackMix entries', () => {
    rig.dispatch(commitTrackVolume(trackId, 0.5));
    rig.dispatch(toggleMute(trackId));
    rig.dispatch(toggleSolo(trackId));
    expect(getEntryKinds(rig)).toEqual(['trackMix', 'trackMix', 'trackMix']);
  });

  test('tempo, loop points, arming and names are not entries', () => {
    rig.dispatch(setTempo(90));
    rig.dispatch(setLoopRegion(1, 3));
    rig.dispatch(toggleLoop());
    rig.dispatch(toggleArm(trackId));
    rig.dispatch(renameTrack(trackId, 'Bass'));
    expect(getEntryKinds(rig)).toEqual([]);
  });

  test.each([
    ['move', moveSelection(-1, -1)],
    ['trim', trimSelection('end', 1)],
    ['gain', setSelectionGain(1)],
  ])('a %s that changes nothing leaves the state as it is', (_kind, thunk) => {
    selectClips(rig, addToneClip(rig));
    const state = rig.getState();
    rig.dispatch(thunk);
    expect(rig.getState()).toBe(state);
  });

  test('an edit and its undo keep other clips by reference and unfrozen', () => {
    const otherClip = addToneClip(rig);
    selectClips(rig, addToneClip(rig));
    rig.dispatch(deleteSelection());
    rig.dispatch(undoEdit());
    expect(rig.getSong().clips[0]).toBe(otherClip);
    expect(Object.isFrozen(otherClip)).toBe(false);
  });
});

describe('a volume drag', () => {
  function dragVolume(...volumes) {
    for (const volume of volumes) rig.dispatch(previewTrackVolume(trackId, volume));
    rig.dispatch(commitTrackVolume(trackId, volumes.at(-1)));
  }

  test('changes the song before it ends', () => {
    rig.dispatch(previewTrackVolume(trackId, 0.3));
    expect(getVolume()).toBe(0.3);
  });

  test('is undone in one step, apart from the previous drag', () => {
    dragVolume(0.9, 0.8);
    dragVolume(0.7, 0.6, 0.5);
    rig.dispatch(undoEdit());
    expect(getVolume()).toBe(0.8);
  });

  test('leaves no entry if it ends where it began', () => {
    dragVolume(0.9, 0.8, 1);
    expect(getEntryKinds(rig)).toEqual([]);
  });

  test('can still be undone completely after an undo in its middle', () => {
    rig.dispatch(previewTrackVolume(trackId, 0.7));
    rig.dispatch(undoEdit());
    dragVolume(0.6, 0.5);
    rig.dispatch(undoEdit());
    expect([getVolume(), selectCanUndo(rig.getState())]).toEqual([1, false]);
  });

  test('keeps the entry of a recording that finishes in its middle', async () => {
    rig.dispatch(previewTrackVolume(trackId, 0.7));
    await recordLoop(2000);
    dragVolume(0.6, 0.5);
    expect(getEntryKinds(rig)).toEqual(['trackMix', 'record', 'trackMix']);
  });

  test('stops at the maximum volume', () => {
    dragVolume(9);
    expect(getVolume()).toBe(1.5);
  });
});

describe('tempo', () => {
  test.each([
    [10, 40],
    [999, 240],
  ])('%d BPM is limited to %d', (bpm, expectedBpm) => {
    rig.dispatch(setTempo(bpm));
    expect(rig.getSong().tempoBpm).toBe(expectedBpm);
  });

  test('a reset returns to the base tempo', () => {
    rig.dispatch(setTempo(60));
    rig.dispatch(resetTempo());
    expect(rig.getSong().tempoBpm).toBe(120);
  });
});

describe('while recording', () => {
  test('a tempo change is ignored', async () => {
    await rig.dispatch(tapRecord());
    rig.dispatch(setTempo(60));
    expect(rig.getSong().tempoBpm).toBe(120);
  });

  test('redo is ignored', async () => {
    rig.dispatch(commitTrackVolume(trackId, 0.5));
    rig.dispatch(undoEdit());
    await rig.dispatch(tapRecord());
    rig.dispatch(redoEdit());
    expect(getVolume()).toBe(1);
  });
});
