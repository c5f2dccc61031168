import { unzipSync } from 'fflate';

import { planTrack } from '@/audio/render/planTrack';
import { renderMix } from '@/audio/render/renderMix';
import { renderTrackBlock } from '@/audio/render/renderTrackBlock';
import { AudioFileReader } from '@/audio/wav/AudioFileReader';
import { getFileFrameCount } from '@/audio/wav/storedWav';

import { createFakeCodec } from '../../dev/fake/createFakeCodec';
import { MemoryFileStore } from '../../dev/fake/MemoryFileStore';
import { createEmptySong, createTestClip, writeAudioFile } from './storedSongs';

/** The channels of a 16-bit stereo file with a 44-byte header, as floats. */
export function decodeMixWav(bytes) {
  const samples = new Int16Array(bytes.slice(44).buffer);
  return [0, 1].map((channel) => {
    const channelSamples = new Float32Array(samples.length / 2);
    for (let frame = 0; frame < channelSamples.length; frame++) {
      channelSamples[frame] = samples[frame * 2 + channel] / 32_768;
    }
    return channelSamples;
  });
}

/** A mutable song and a `RenderContext` in memory, without a store or an engine. */
export function createRenderRig(songValues = {}) {
  let idCount = 0;
  const createId = () => `id-${++idCount}`;
  const documentFiles = new MemoryFileStore();
  const cacheFiles = new MemoryFileStore();
  const context = { documentFiles, cacheFiles, codec: createFakeCodec(cacheFiles), createId };
  const song = createEmptySong(context, { name: 'Idea', ...songValues });

  function withReader(read) {
    const reader = new AudioFileReader(documentFiles);
    const result = read(reader);
    reader.closeAll();
    return result;
  }

  async function mixToBytes(scope = { kind: 'song' }, format = 'wav', options = {}) {
    const { cachePath } = await renderMix(context, { song, ...scope }, format, options);
    return cacheFiles.readBytes(cachePath);
  }

  return {
    context,
    documentFiles,
    cacheFiles,
    song,
    withReader,
    mixToBytes,
    addFile: (channels, options) => writeAudioFile(context, channels, options),
    addClip(file, clipFields) {
      const clip = createTestClip(context, song, file, clipFields);
      song.clips.push(clip);
      song.audioFiles[file.id] = file;
      return clip;
    },
    readFile: (file) => withReader((reader) => reader.readFrames(file, 0, getFileFrameCount(file))),
    /** Renders all clips from `startFrame` to `endFrame` as one block. */
    render(startFrame, endFrame) {
      const plan = planTrack(song, song.clips, { startFrame, endFrame });
      return withReader((reader) =>
        renderTrackBlock(plan, startFrame, endFrame - startFrame, reader),
      );
    },
    mix: async (scope, options) => decodeMixWav(await mixToBytes(scope, 'wav', options)),
    mixStems: async (format = 'wav') => unzipSync(await mixToBytes({ kind: 'tracks' }, format)),
  };
}

/** Job options that cancel the job once its progress has reached `fraction`. */
export function cancelAtProgress(fraction) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (progress) => progress >= fraction && controller.abort(),
  };
}

/** Makes the write with the given number, counted from 1, fail. */
export function failWrite(files, writeNumber) {
  let writeCount = 0;
  files.onMutation = ({ operation }) => {
    if (operation === 'write' && ++writeCount === writeNumber) throw new Error('Write failed');
  };
}
