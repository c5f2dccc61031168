import { createHash } from 'node:crypto';

import { getFileFrameCount, getStoredByteCount } from '@/audio/wav/storedWav';

import { listSongs } from '../support/persistenceRig';
import { listPaths } from '../support/storedSongs';

/** The songs with a digest of each audio file. Throws if a file is missing or too short. */
export function readLibrary(rig) {
  const { documentFiles } = rig.services;
  const songs = listSongs(rig).sort((first, second) => first.id.localeCompare(second.id));
  const audioDigests = {};
  for (const file of songs.flatMap((song) => Object.values(song.audioFiles))) {
    const byteCount = getStoredByteCount(file.channels, getFileFrameCount(file));
    const bytes = documentFiles.readBytes(file.path);
    if (bytes.length < byteCount) {
      throw new Error(`"${file.path}" has ${bytes.length} bytes, expected ${byteCount}`);
    }
    audioDigests[file.path] = createHash('sha256').update(bytes).digest('hex');
  }
  return { songs, damagedSongs: rig.getState().library.damagedSongs, audioDigests };
}

/** Audio and peaks that no song refers to, and recording descriptors. */
export function listLeftoverPaths(rig) {
  const { documentFiles } = rig.services;
  const audioFileIds = listSongs(rig).flatMap((song) => Object.keys(song.audioFiles));
  const unreferencedPaths = listPaths(documentFiles, 'audio/').filter(
    (path) => !audioFileIds.some((id) => path.startsWith(`audio/${id}.`)),
  );
  return [...unreferencedPaths, ...listPaths(documentFiles, 'recordings/')];
}
