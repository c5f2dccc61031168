import { MAX_CLIP_COUNT } from '@/song/clipLimits';
import { addClips } from '@/song/clips';
import {
  copySelection,
  cutSelection,
  deleteSelection,
  duplicateSelection,
  moveSelection,
  pasteClips,
  selectAllClips,
  splitSelection,
} from '@/store/editor/clipThunks';
import { selectClipActionAvailability, selectSelectedClips } from '@/store/editor/editorSelectors';
import { toggleClipSelection } from '@/store/editor/editorSlice';
import { loopSelection } from '@/store/editor/songControlThunks';
import { toggleArm, toggleMute } from '@/store/editor/trackThunks';
import { commitEdit, undoEdit } from '@/store/history/historyThunks';
import { updateSettings } from '@/store/settings/settingsSlice';
import { seekToBeat, togglePlayback } from '@/store/transport/playbackThunks';

import { createEditorRig } from '../support/createStoreRig';
import { getClipLayout } from '../support/createTestSong';
import { getNoticeMessages } from '../support/musician';
import { addToneClip, getEntryKinds, getSelectionLayout, selectClips } from './editingRig';

let rig;
let clip;

beforeEach(async () => {
  rig = await createEditorRig();
  clip = addToneClip(rig, { trackIndex: 1 });
  selectClips(rig, clip);
});

/** Plays until the playhead is near beat 1.7. */
async function playIntoClip() {
  await rig.dispatch(togglePlayback());
  await rig.advance(900);
}

describe('cut, copy and paste', () => {
  test('a cut clip is pasted at the playhead on the armed track and selected', () => {
    rig.dispatch(cutSelection());
    rig.dispatch(toggleArm(rig.getSong().tracks[5].id));
    rig.dispatch(seekToBeat(8));
    rig.dispatch(pasteClips());
    expect(getClipLayout(rig.getSong())).toEqual([{ trackIndex: 5, startBeat: 8, endBeat: 12 }]);
    expect(getSelectionLayout(rig)).toEqual(getClipLayout(rig.getSong()));
  });

  test('cut and paste are entries, and copy is not', () => {
    for (const thunk of [copySelection(), cutSelection(), pasteClips()]) rig.dispatch(thunk);
    expect(getEntryKinds(rig)).toEqual(['import', 'cut', 'paste']);
  });

  test('the clipboard keeps the clip as it was when copied', () => {
    rig.dispatch(copySelection());
    rig.dispatch(moveSelection(0, 3));
    rig.dispatch(pasteClips());
    expect(getSelectionLayout(rig)[0].trackIndex).toBe(1);
  });

  test('a copy with nothing selected keeps the clipboard', () => {
    rig.dispatch(cutSelection());
    rig.dispatch(copySelection());
    expect(rig.getState().clipboard.clips).toEqual([clip]);
  });
});

describe.each([
  ['paste', pasteClips()],
  ['split', splitSelection()],
])('the position of a %s', (_kind, thunk) => {
  function getEditBeat() {
    rig.dispatch(copySelection());
    rig.dispatch(thunk);
    return getSelectionLayout(rig)[0].startBeat;
  }

  test('is the nearest beat during playback with snap on', async () => {
    await playIntoClip();
    expect(getEditBeat()).toBe(2);
  });

  test('is the exact playhead during playback with snap off', async () => {
    rig.dispatch(updateSettings({ snapEnabled: false }));
    await playIntoClip();
    expect(getEditBeat()).toBe(rig.engine.getPosition().beat);
  });

  test('is the exact playhead while the transport is stopped', () => {
    rig.dispatch(seekToBeat(1.25));
    expect(getEditBeat()).toBe(1.25);
  });
});

test('a split outside the selected clips changes nothing and says why', () => {
  rig.dispatch(seekToBeat(6));
  rig.dispatch(splitSelection());
  expect(rig.getSong().clips).toEqual([clip]);
  expect(getNoticeMessages(rig)).toEqual(['Move the playhead inside a selected clip to split it.']);
});

test('a duplicate past the clip limit is refused', () => {
  selectClips(rig, addToneClip(rig, { beatCount: 0.01 }));
  rig.dispatch(duplicateSelection(64));
  expect(rig.getSong().clips).toHaveLength(2);
  expect(getNoticeMessages(rig)[0]).toContain(MAX_CLIP_COUNT.toLocaleString('en-US'));
});

test('a split past the clip limit is refused', () => {
  const clip = addToneClip(rig);
  const copies = Array.from(
    { length: MAX_CLIP_COUNT - rig.getSong().clips.length },
    (_, index) => ({
      ...clip,
      id: `copy-${index}`,
    }),
  );
  rig.dispatch(commitEdit(rig.getSong().id, 'paste', (song) => addClips(song, copies)));
  selectClips(rig, clip);
  rig.dispatch(seekToBeat(2));
  rig.dispatch(splitSelection());
  expect(rig.getSong().clips.length).toBe(MAX_CLIP_COUNT);
});

test('Loop Selection loops from the first start to the last end', () => {
  selectClips(rig, addToneClip(rig, { startBeat: 2 }), addToneClip(rig, { startBeat: 9 }));
  rig.dispatch(loopSelection());
  expect(rig.getSong()).toMatchObject({ loopStartBeat: 2, loopEndBeat: 13, loopEnabled: true });
});

describe('the selection', () => {
  const getSelectedIds = () => rig.getState().editor.selectedClipIds;

  test('toggling adds a clip and removes a selected one', () => {
    const otherClip = addToneClip(rig);
    rig.dispatch(toggleClipSelection(otherClip.id));
    rig.dispatch(toggleClipSelection(clip.id));
    expect(getSelectedIds()).toEqual([otherClip.id]);
  });

  test('moves to the copies of a duplicate', () => {
    rig.dispatch(duplicateSelection(2));
    expect(getSelectionLayout(rig).map(({ startBeat }) => startBeat)).toEqual([4, 8]);
  });

  test('is empty after a delete', () => {
    rig.dispatch(deleteSelection());
    expect(getSelectedIds()).toEqual([]);
  });

  test('loses only the clips that an undo removes', () => {
    rig.dispatch(duplicateSelection(2));
    rig.dispatch(selectAllClips());
    rig.dispatch(undoEdit());
    expect(getSelectedIds()).toEqual([clip.id]);
  });

  test('keeps its identity through an unrelated edit', () => {
    const selectedClips = selectSelectedClips(rig.getState());
    rig.dispatch(toggleMute(clip.trackId));
    expect(selectSelectedClips(rig.getState())).toBe(selectedClips);
  });
});

describe('availability', () => {
  const getAvailability = () => selectClipActionAvailability(rig.getState());

  test('one selected clip with the playhead at its start allows only the basic actions', () => {
    expect(getAvailability()).toEqual({
      hasSelection: true,
      canSelectAll: false,
      canPaste: false,
      canSplit: false,
      canBounce: false,
      canMerge: false,
    });
  });

  test('paste needs a clipboard', () => {
    rig.dispatch(copySelection());
    expect(getAvailability().canPaste).toBe(true);
  });

  test('split needs the playhead inside a selected clip', () => {
    rig.dispatch(seekToBeat(2));
    expect(getAvailability().canSplit).toBe(true);
  });

  test('bounce needs two selected clips', () => {
    selectClips(rig, clip, addToneClip(rig, { trackIndex: 1 }));
    expect(getAvailability().canBounce).toBe(true);
  });

  test('merge needs two tracks with clips', () => {
    addToneClip(rig, { trackIndex: 2 });
    expect(getAvailability().canMerge).toBe(true);
  });
});
