import { PeakBuilder, savePeaks } from '@/audio/peaks/peaks';
import { createAudioFile, StoredWavWriter } from '@/audio/wav/storedWav';
import type { AudioFile } from '@/song/model';
import type { FileStore } from '@/storage/FileStore';

import { type Instrument, type PartLength, synthesizePart } from './synthesizePart';

/** Stores a synthesized part and its peaks as the app stores a recorded loop. */
export function writePartFile(
  files: FileStore,
  audioFileId: string,
  instrument: Instrument,
  length: PartLength,
): AudioFile {
  const samples = synthesizePart(instrument, length);
  const audioFile = createAudioFile(audioFileId, 1, samples.length, true);
  const writer = new StoredWavWriter(files, audioFile.path, 1);
  writer.writeFrames(0, [samples]);
  writer.finish(samples.length);
  const peakBuilder = new PeakBuilder();
  peakBuilder.add(0, [samples]);
  savePeaks(files, audioFileId, peakBuilder.getPeaks());
  return audioFile;
}
