import { SAMPLE_RATE } from '@/song/timing';

import { addTestClip, createEditorRig } from '../../../test/support/createStoreRig';
import { createWavFixture } from '../../../test/support/createWavFixture';
import { getNoticeMessages } from '../../../test/support/musician';
import { flushPersistence } from '../../../test/support/persistenceRig';
import { measureFrequency } from '../../../test/support/signals';
import { createToneSamples, listPaths } from '../../../test/support/storedSongs';
import { setTempo } from '../editor/songControlThunks';
import { toggleArm } from '../editor/trackThunks';
import { undoEdit } from '../history/historyThunks';
import { deleteSong } from '../library/songThunks';
import { seekToBeat, togglePlayback } from '../transport/playbackThunks';
import { importAudioFromPicker, pasteFromOtherApp } from './importThunks';

const TONE_WAV_BYTES = createWavFixture({ samples: createToneSamples(440, 0.5) });

let rig;
beforeEach(async () => {
  rig = await createEditorRig();
  rig.system.pickerFile = { bytes: TONE_WAV_BYTES };
});

function getLastClipTrackIndex() {
  const { clips, tracks } = rig.getSong();
  return tracks.findIndex((track) => track.id === clips.at(-1).trackId);
}

function fillTracks(trackCount) {
  for (let trackIndex = 0; trackIndex < trackCount; trackIndex++) {
    rig.dispatch(addTestClip({ channels: [createToneSamples(220)], trackIndex }));
  }
}

describe('importAudioFromPicker', () => {
  it('adds one selected clip at the playhead', async () => {
    rig.dispatch(seekToBeat(6));

    expect(await rig.dispatch(importAudioFromPicker())).toBe('completed');
    expect(rig.getSong().clips).toMatchObject([{ startBeat: 6, durationSec: 0.5 }]);
    expect(rig.getState().editor.selectedClipIds).toEqual([rig.getSong().clips[0].id]);
  });

  it('uses the armed track', async () => {
    rig.dispatch(toggleArm(rig.getSong().tracks[5].id));
    await rig.dispatch(importAudioFromPicker());
    expect(getLastClipTrackIndex()).toBe(5);
  });

  it('uses the first empty track if none is armed', async () => {
    fillTracks(2);
    await rig.dispatch(importAudioFromPicker());
    expect(getLastClipTrackIndex()).toBe(2);
  });

  it('uses the first track if none is armed or empty', async () => {
    fillTracks(8);
    await rig.dispatch(importAudioFromPicker());
    expect(getLastClipTrackIndex()).toBe(0);
  });

  it('plays at its own pitch at a changed tempo', async () => {
    rig.dispatch(setTempo(90));
    await rig.dispatch(importAudioFromPicker());
    await rig.dispatch(togglePlayback());

    const samples = rig.device.captureOutput(450).subarray(0.2 * SAMPLE_RATE);
    expect(measureFrequency(samples)).toBeCloseTo(440, 1);
  });

  it('uses the tempo that the song has when the picker returns', async () => {
    const outcome = rig.dispatch(importAudioFromPicker());
    rig.dispatch(setTempo(60));
    await outcome;
    expect(rig.getSong().clips).toMatchObject([{ durationSec: 0.25 }]);
  });

  it('is one history entry', async () => {
    await rig.dispatch(importAudioFromPicker());
    expect(rig.getState().history[rig.getSong().id].entries).toMatchObject([{ kind: 'import' }]);

    rig.dispatch(undoEdit());
    expect(rig.getSong().clips).toEqual([]);
  });

  it('keeps the stored audio and deletes the picked copy', async () => {
    await rig.dispatch(importAudioFromPicker());
    await flushPersistence(rig);

    const [file] = Object.values(rig.getSong().audioFiles);
    expect(rig.services.documentFiles.exists(file.path)).toBe(true);
    expect(listPaths(rig.services.cacheFiles)).toEqual([]);
  });

  it('shows nothing when the picker is cancelled', async () => {
    rig.system.pickerFile = null;
    expect(await rig.dispatch(importAudioFromPicker())).toBe('cancelled');
    expect(getNoticeMessages(rig)).toEqual([]);
  });

  it('tells the user if the picker fails', async () => {
    rig.services.pickFile = () => Promise.reject(new Error('The download failed'));
    await rig.dispatch(importAudioFromPicker());
    expect(getNoticeMessages(rig)).toEqual(['Couldn’t open that file. Try again.']);
  });

  it('names the cause for a file that is not audio, and leaves no file', async () => {
    rig.system.pickerFile = { bytes: new Uint8Array(100) };

    expect(await rig.dispatch(importAudioFromPicker())).toBe('failed');
    expect(getNoticeMessages(rig)).toEqual([expect.stringMatching(/^Import failed\. \w+/)]);
    expect(listPaths(rig.services.cacheFiles)).toEqual([]);
    expect(listPaths(rig.services.documentFiles, 'audio/')).toEqual([]);
  });

  it('leaves no audio if the song is deleted while the file is written', async () => {
    const songId = rig.getSong().id;
    rig.services.documentFiles.onMutation = jest.fn().mockImplementationOnce(() => {
      rig.dispatch(deleteSong(songId));
    });
    await rig.dispatch(importAudioFromPicker());

    await flushPersistence(rig);
    expect(listPaths(rig.services.documentFiles, 'audio/')).toEqual([]);
  });
});

describe('pasteFromOtherApp', () => {
  it('adds the audio as a clip at the playhead', async () => {
    rig.device.pasteboard.content = { bytes: TONE_WAV_BYTES, mimeType: 'audio/wav' };
    rig.dispatch(seekToBeat(3));

    await rig.dispatch(pasteFromOtherApp());
    expect(rig.getSong().clips).toMatchObject([{ startBeat: 3, durationSec: 0.5 }]);
  });

  it('shows "Clipboard has no audio"', async () => {
    await rig.dispatch(pasteFromOtherApp());
    expect(getNoticeMessages(rig)).toEqual(['Clipboard has no audio']);
  });

  it('tells the user if the pasteboard cannot be read', async () => {
    rig.device.pasteboard.readAudio = () => Promise.reject(new Error('Access was denied'));
    await rig.dispatch(pasteFromOtherApp());
    expect(getNoticeMessages(rig)).toEqual(['Couldn’t read the clipboard']);
  });
});
