import { createAppStore } from '@/store/createAppStore';
import { selectOpenSong } from '@/store/editor/editorSelectors';
import { commitEdit } from '@/store/history/historyThunks';
import { createNewSong } from '@/store/library/songThunks';
import { launchApp } from '@/store/persistence/launchApp';
import { updateSettings } from '@/store/settings/settingsSlice';
import { enterEditor } from '@/store/transport/editorSession';

import { createFakeServices } from '../../dev/fake/createFakeServices';
import { addStoredClip } from './storedSongs';

/** Lets pending promise continuations run. Works with real and fake timers. */
export async function flushPromises() {
  for (let iteration = 0; iteration < 50; iteration++) await Promise.resolve();
}

/** A thunk that writes `fields.channels` as an audio file and adds a clip of it to the open song. */
export function addTestClip(fields) {
  return (dispatch, getState, { services }) => {
    const songId = selectOpenSong(getState()).id;
    dispatch(commitEdit(songId, 'import', (song) => addStoredClip(services, song, fields)));
    return selectOpenSong(getState()).clips.at(-1);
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
