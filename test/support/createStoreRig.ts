import { createAudioFile, StoredWavWriter } from '@/audio/wav/storedWav';
import { addClips } from '@/song/clips';
import { SAMPLE_RATE } from '@/song/timing';
import { createAppStore } from '@/store/createAppStore';
import { selectOpenSong } from '@/store/editor/editorSelectors';
import { commitEdit } from '@/store/history/historyThunks';
import { createNewSong } from '@/store/library/songThunks';
import { launchApp } from '@/store/persistence/launchApp';
import { updateSettings } from '@/store/settings/settingsSlice';
import { enterEditor } from '@/store/transport/editorSession';

import { createFakeServices } from '../../dev/fake/createFakeServices';

/** Lets pending promise continuations run. Works with real and fake timers. */
export async function flushPromises() {
  for (let iteration = 0; iteration < 50; iteration++) await Promise.resolve();
}

/** A thunk that writes `channels` as an audio file and adds a clip of it to the open song. */
export function addTestClip({ channels, trackIndex = 0, cyclic = false, ...clipFields }) {
  return (dispatch, getState, { services }) => {
    const song = selectOpenSong(getState());
    const frameCount = channels[0].length;
    const file = createAudioFile(services.createId(), channels.length, frameCount, cyclic);
    const writer = new StoredWavWriter(services.documentFiles, file.path, file.channels);
    writer.writeFrames(0, channels);
    writer.finish(frameCount);
    const clip = {
      id: services.createId(),
      trackId: song.tracks[trackIndex].id,
      audioFileId: file.id,
      startBeat: 0,
      offsetSec: 0,
      durationSec: frameCount / SAMPLE_RATE,
      reversed: false,
      gain: 1,
      ...clipFields,
    };
    dispatch(commitEdit(song.id, 'import', (current) => addClips(current, [clip], [file])));
    return clip;
  };
}

/** The launched app without screens: the real store and engine on fake services. */
export async function createStoreRig(servicesOptions = {}) {
  const services = createFakeServices(servicesOptions);
  const { store, engine } = createAppStore(services);
  const device = services.audioDevice;
  await store.dispatch(launchApp());

  return {
    services,
    system: services.system,
    device,
    engine,
    store,
    dispatch: store.dispatch,
    getState: store.getState,
    getSong: () => selectOpenSong(store.getState()),
    async advance(durationMs) {
      await flushPromises();
      device.advance(durationMs);
      await flushPromises();
    },
  };
}

/** A rig in the editor of a new song, with the metronome off and 1 s of input received. */
export async function createEditorRig({ song = {}, settings = {}, ...servicesOptions } = {}) {
  const rig = await createStoreRig(servicesOptions);
  rig.dispatch(updateSettings({ metronomeEnabled: false, ...settings }));
  const songId = rig.dispatch(
    createNewSong({ name: 'Test song', tempoBpm: 120, timeSignature: '4/4', ...song }),
  );
  await rig.dispatch(enterEditor(songId));
  await rig.advance(1000);
  return rig;
}
