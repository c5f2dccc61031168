// The operations that write to the document directory. Each starts from `createStoredSongRig`.
import { selectAllClips } from '@/store/editor/clipThunks';
import { bounceSelection, mergeTracks } from '@/store/editor/renderThunks';
import { importBackup } from '@/store/exchange/backupThunks';
import { importAudioFromPicker } from '@/store/exchange/importThunks';
import { deleteSong, duplicateSong, renameSong } from '@/store/library/songThunks';
import { updateSettings } from '@/store/settings/settingsSlice';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { createBackupBytes } from '../support/backups';
import { createWavFixture } from '../support/createWavFixture';
import { createStoredSongRig, flushPersistence } from '../support/persistenceRig';
import { createTone } from '../support/signals';
import { createToneSamples } from '../support/storedSongs';

/** These take effect completely or not at all. */
export const ATOMIC_OPERATIONS = {
  save: (rig) => rig.dispatch(renameSong(rig.getSong().id, 'Renamed')),
  bounce(rig) {
    rig.dispatch(selectAllClips());
    return rig.dispatch(bounceSelection());
  },
  merge(rig) {
    const [first, second] = rig.getSong().tracks;
    return rig.dispatch(mergeTracks([first.id, second.id], second.id));
  },
  import(rig) {
    const bytes = createWavFixture({ samples: createToneSamples(330, 0.3) });
    rig.system.pickerFile = { bytes };
    return rig.dispatch(importAudioFromPicker());
  },
  async restore(rig) {
    const bytes = await createBackupBytes(rig.services, rig.getSong());
    rig.system.pickerFile = { bytes };
    return rig.dispatch(importBackup());
  },
  duplicate: (rig) => rig.dispatch(duplicateSong(rig.getSong().id)),
  delete: (rig) => rig.dispatch(deleteSong(rig.getSong().id)),
};

export const RECORDING_AMPLITUDE = 0.25;

/** Records a tone for 1 s with tap, tap, then stops. */
export async function recordTone(rig, { recordMode }) {
  rig.dispatch(updateSettings({ recordMode, metronomeEnabled: false }));
  rig.device.inputSignal = createTone(330, RECORDING_AMPLITUDE);
  await rig.advance(300);
  await rig.dispatch(tapRecord());
  await rig.advance(1000);
  if (rig.getState().transport.status.recordings.length > 0) await rig.dispatch(tapRecord());
  await rig.advance(400);
  if (rig.getState().transport.status.mode !== 'idle') await rig.dispatch(togglePlayback());
  await rig.advance(100);
}

/** The song has two generations, so that a save also deletes one. */
export async function createFaultRig(emptyDocumentFiles?) {
  const rig = await createStoredSongRig(emptyDocumentFiles);
  rig.dispatch(renameSong(rig.getSong().id, 'Saved twice'));
  await flushPersistence(rig);
  return rig;
}
