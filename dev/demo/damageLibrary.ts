import { appendDescriptor, getPartFileId } from '@/audio/capture/recordingDescriptor';
import { type Song, TRACK_COUNT } from '@/song/model';
import type { FileStore } from '@/storage/FileStore';
import { GenerationStore } from '@/storage/GenerationStore';
import { FORMAT_VERSION } from '@/storage/parseDocument';
import { getPeaksPath, SONG_DIRECTORY } from '@/storage/paths';

import type { PreviewOptions } from '../previewOptions';
import { writePartFile } from './writePartFile';

/** Leaves `files` as a fault would. Faults that concern one song apply to `song`. */
export function damageLibrary(
  files: FileStore,
  song: Song,
  kind: PreviewOptions['damage'][number],
): void {
  const documents = new GenerationStore(files, SONG_DIRECTORY);
  switch (kind) {
    case 'song':
      return documents.save('damaged', '{"formatVersion":');
    case 'newer-song':
      return documents.save('newer', JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }));
    case 'audio': {
      const audioFile = Object.values(song.audioFiles)[1];
      files.delete(audioFile.path);
      return files.delete(getPeaksPath(audioFile.id));
    }
    case 'recording':
      return writeInterruptedRecording(files, song);
  }
}

/** A linear recording on the last track whose clip was never saved. */
function writeInterruptedRecording(files: FileStore, song: Song): void {
  const { baseTempoBpm, timeSignature } = song;
  const id = 'interrupted';
  appendDescriptor(files, {
    formatVersion: 1,
    id,
    songId: song.id,
    trackId: song.tracks[TRACK_COUNT - 1].id,
    kind: 'linear',
    baseTempoBpm,
    timeSignature,
    lengthRule: 'exact',
    entryFrame: 0,
    preRoll: [],
    areFadesApplied: false,
    parts: [{ songFrame: 0, spanFrameCount: null, startFrame: 0, endFrame: null }],
  });
  writePartFile(files, getPartFileId(id, 0), 'keys', { beatCount: 10, tempoBpm: baseTempoBpm });
}
