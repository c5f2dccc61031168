import { SongRepository } from '@/storage/SongRepository';
import { enterEditor } from '@/store/transport/editorSession';

import { createFakeServices } from '../../dev/fake/createFakeServices';
import { createStoreRig } from './createStoreRig';
import { createSongWithAudio } from './storedSongs';

/** Saves now and resolves once unreferenced audio is deleted. */
export function flushPersistence(rig) {
  return rig.dispatch((_dispatch, _getState, { persistence }) => persistence.flush());
}

/** A later launch on a copy of the documents as they are now, without a final save. */
export function relaunch(rig) {
  return createStoreRig({ documentFiles: rig.services.documentFiles.clone() });
}

/** Documents with one saved song of two clips. */
export function createStoredLibrary(documentFiles?) {
  const services = createFakeServices({ documentFiles });
  const song = createSongWithAudio(services);
  new SongRepository(services.documentFiles).save(song);
  return { documentFiles: services.documentFiles, song };
}

/** A launched app in the editor of the song of `createStoredLibrary`. */
export async function createStoredSongRig(emptyDocumentFiles?) {
  const { documentFiles, song } = createStoredLibrary(emptyDocumentFiles);
  const rig = await createStoreRig({ documentFiles });
  await rig.dispatch(enterEditor(song.id));
  return rig;
}

export function listSongs(rig) {
  return Object.values(rig.getState().library.songs);
}
