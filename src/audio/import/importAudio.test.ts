import * as fc from 'fast-check';

import { JobCancelledError } from '@/jobs/runJob';
import { UserFacingError } from '@/jobs/UserFacingError';

import { cancelAtProgress, createRenderRig } from '../../../test/support/createRenderRig';
import { createChunk, createWavFixture } from '../../../test/support/createWavFixture';
import {
  createTone,
  measureFrequency,
  measureMaxDifference,
  sampleSignal,
} from '../../../test/support/signals';
import { importAudio, MAX_IMPORT_DURATION_SEC } from './importAudio';

const CACHE_PATH = 'picked/file';
/** Exact at every bit depth. */
const SAMPLES = [0, 0.5, -0.25, -1, 127 / 128, 1 / 128];
const METADATA_CHUNK = createChunk('LIST', Buffer.from('INFOISFT'));

function createImportRig(bytes) {
  const rig = createRenderRig();
  rig.cacheFiles.writeBytes(CACHE_PATH, bytes);
  async function runImport({ playbackRate = 1, ...options } = {}) {
    return rig.readFile(await importAudio(rig.context, CACHE_PATH, playbackRate, options));
  }
  return { ...rig, runImport };
}

async function importWav(fixture, options) {
  const block = await createImportRig(createWavFixture(fixture)).runImport(options);
  return block.map((samples) => [...samples]);
}

async function expectRefusal(rig, cause) {
  await expect(rig.runImport()).rejects.toMatchObject({
    userMessage: expect.stringMatching(cause),
  });
  expect(rig.documentFiles.files.size).toBe(0);
  expect(rig.cacheFiles.openHandleCount + rig.documentFiles.openHandleCount).toBe(0);
}

describe.each(['RIFF', 'RIFX', 'RF64'])('a %s file', (riffId) => {
  describe.each([null, {}])('with extensible %j', (extensible) => {
    test.each([
      [8, false],
      [16, false],
      [24, false],
      [32, false],
      [64, false],
      [32, true],
      [64, true],
    ])('is read at %d bits (float: %s)', async (bitsPerSample, isFloat) => {
      const fixture = { samples: SAMPLES, riffId, extensible, bitsPerSample, isFloat };
      expect(await importWav(fixture)).toEqual([SAMPLES]);
    });
  });
});

describe('24-bit samples', () => {
  const VALUES = [0, -96, 23_052, 8_388_607, -8_360_672];
  const EXPECTED_BLOCK = [VALUES.map((value) => value / 2 ** 23)];
  const encodeWords = (toWord) => Buffer.from(Int32Array.from(VALUES, toWord).buffer);

  test.each(['RIFF', 'RIFX'])('keep their lowest bits in a %s file', async (riffId) => {
    const fixture = { samples: EXPECTED_BLOCK[0], bitsPerSample: 24, riffId };
    expect(await importWav(fixture)).toEqual(EXPECTED_BLOCK);
  });

  test.each([
    ['high bytes', (value) => value << 8],
    ['low bytes under a zero byte', (value) => value & 0xff_ffff],
    ['low bytes under their sign', (value) => value],
  ])('are read from the %s of 4 bytes', async (_, toWord) => {
    const extensible = { validBitCount: 24 };
    const fixture = { data: encodeWords(toWord), bitsPerSample: 32, extensible };
    expect(await importWav(fixture)).toEqual(EXPECTED_BLOCK);
  });

  test('are read from 4 bytes that only blockAlign declares', async () => {
    const fixture = { data: encodeWords((value) => value), bitsPerSample: 24, blockAlign: 4 };
    expect(await importWav(fixture)).toEqual(EXPECTED_BLOCK);
  });
});

test.each([
  [
    'a 400 KB chunk before the data',
    { chunksBeforeData: [createChunk('id3 ', Buffer.alloc(4e5))] },
  ],
  ['a chunk of odd size', { chunksBeforeData: [createChunk('junk', Buffer.alloc(7))] }],
  ['a chunk after the data', { chunksAfterData: [METADATA_CHUNK] }],
  ['a chunk after RF64 data', { riffId: 'RF64', chunksAfterData: [METADATA_CHUNK] }],
  ['the format after the data', { isFormatLast: true }],
  ['a data size of 0', { dataSize: 0 }],
  ['a data size of 0xFFFFFFFF', { dataSize: 0xffff_ffff }],
  ['a data size beyond its end', { dataSize: 2 ** 30 }],
  ['a wrong blockAlign', { blockAlign: 0 }],
])('a file with %s is read exactly', async (_, fixture) => {
  expect(await importWav({ samples: SAMPLES, ...fixture })).toEqual([SAMPLES]);
});

test('a file with an ID3 tag before its RIFF header is read exactly', async () => {
  const tagHeader = Buffer.from([...Buffer.from('ID3'), 3, 0, 0, 0, 0, 2, 1]);
  const tagContent = Buffer.alloc(2 * 128 + 1);
  const bytes = Buffer.concat([tagHeader, tagContent, createWavFixture({ samples: SAMPLES })]);
  expect(await createImportRig(bytes).runImport()).toEqual([Float32Array.from(SAMPLES)]);
});

test('NaN and infinite samples become silence, and huge ones are limited', async () => {
  const samples = [0.5, NaN, Infinity, -Infinity, 2, -1e30];
  const block = await importWav({ samples, isFloat: true, bitsPerSample: 32 });
  expect(block).toEqual([[0.5, 0, 0, 0, 2, -64]]);
});

describe('sample rate', () => {
  function createToneSamples(sampleRate) {
    const tone = createTone(1000);
    return Array.from({ length: sampleRate / 25 }, (_, frame) => tone(frame / sampleRate));
  }

  test.each([8000, 11_025, 44_100, 96_000, 384_000])('%d Hz becomes 48 kHz', async (sampleRate) => {
    const [samples] = await importWav({ samples: createToneSamples(sampleRate), sampleRate });
    const expectedSamples = sampleSignal(createTone(1000), 1 / 25).subarray(100, -100);
    expect(samples).toHaveLength(1920);
    expect(measureMaxDifference(samples.slice(100), expectedSamples)).toBeLessThan(3e-4);
  });

  test.each([0.5, 1.5])('the audio has its own pitch at playback rate %d', async (playbackRate) => {
    const fixture = { samples: createToneSamples(44_100), sampleRate: 44_100 };
    const [samples] = await importWav(fixture, { playbackRate });
    expect(measureFrequency(samples.slice(100, -100)) * playbackRate).toBeCloseTo(1000, 0);
  });
});

describe('channels', () => {
  /** The left and right gain of each channel, from a file that has one channel per frame. */
  async function measureGains(channelCount, extensible = null) {
    const samples = Array.from({ length: channelCount ** 2 }, (_, index) =>
      index % (channelCount + 1) === 0 ? 0.5 : 0,
    );
    const block = await importWav({ samples, channelCount, extensible });
    return block.map((side) => side.map((sample) => +(sample * 2).toFixed(2)));
  }

  test('stereo stays stereo', async () => {
    expect(await measureGains(2)).toEqual([
      [1, 0],
      [0, 1],
    ]);
  });

  test('5.1 keeps its sides, shares the center and drops the LFE channel', async () => {
    expect(await measureGains(6)).toEqual([
      [0.41, 0, 0.29, 0, 0.29, 0],
      [0, 0.41, 0.29, 0, 0, 0.29],
    ]);
  });

  test('a channel mask overrides the usual layout', async () => {
    expect(await measureGains(3, { channelMask: 0b1011 })).toEqual([
      [1, 0, 0],
      [0, 1, 0],
    ]);
  });

  test('channels without a layout alternate between the sides', async () => {
    const [leftGains, rightGains] = await measureGains(10);
    expect(leftGains).toEqual([0.2, 0, 0.2, 0, 0.2, 0, 0.2, 0, 0.2, 0]);
    expect(rightGains).toEqual(leftGains.reverse());
  });
});

describe('refusals', () => {
  const TOO_LONG_DATA = Buffer.alloc((MAX_IMPORT_DURATION_SEC + 1) * 1000);

  test.each([
    ['no bytes', new Uint8Array(0), /empty/],
    ['no samples', createWavFixture({}), /empty/],
    ['metadata but no samples', createWavFixture({ chunksAfterData: [METADATA_CHUNK] }), /empty/],
    ['text', Buffer.from('This is not audio.'), /can’t be read/],
    ['half a header', createWavFixture({ samples: SAMPLES }).subarray(0, 30), /can’t be read/],
    ['no channels', createWavFixture({ samples: SAMPLES, channelCount: 0 }), /can’t be read/],
    ['a sample rate of 0', createWavFixture({ samples: SAMPLES, sampleRate: 0 }), /can’t be read/],
  ])('a file with %s is refused with its cause', async (_, bytes, cause) => {
    await expectRefusal(createImportRig(bytes), cause);
  });

  test('a file over 60 minutes is refused before anything is written', async () => {
    const fixture = { data: TOO_LONG_DATA, sampleRate: 1000, bitsPerSample: 8 };
    const rig = createImportRig(createWavFixture(fixture));
    rig.documentFiles.onMutation = jest.fn();
    await expectRefusal(rig, /60 minutes/);
    expect(rig.documentFiles.onMutation).not.toHaveBeenCalled();
  });

  test('too little free space is refused', async () => {
    const rig = createImportRig(createWavFixture({ samples: SAMPLES }));
    rig.documentFiles.freeByteCount = 0;
    await expectRefusal(rig, /Not enough storage/);
  });

  test('cancelling leaves no file and no open handle', async () => {
    const rig = createImportRig(createWavFixture({ data: Buffer.alloc(96_000) }));
    await expect(rig.runImport(cancelAtProgress(0.5))).rejects.toThrow(JobCancelledError);
    expect(rig.documentFiles.files.size).toBe(0);
    expect(rig.cacheFiles.openHandleCount + rig.documentFiles.openHandleCount).toBe(0);
  });
});

describe("the system's decoder", () => {
  function createDecoderRig(blocks, fields = {}, bytes = Buffer.from('ID3')) {
    const rig = createImportRig(bytes);
    const decoder = {
      sampleRate: 48_000,
      channelCount: 1,
      durationSec: 1,
      readFrames: jest.fn(async () => blocks.shift() ?? null),
      close: jest.fn(async () => {}),
      ...fields,
    };
    rig.context.codec.openDecoder = async () => decoder;
    return { ...rig, decoder };
  }

  test.each([0.1, 9, NaN])('all blocks arrive although durationSec is %d', async (durationSec) => {
    const tone = sampleSignal(createTone(440), 1.5);
    const blocks = [tone.slice(0, 48_000), new Float32Array(0), tone.slice(48_000)];
    const [samples] = await createDecoderRig(blocks, { durationSec }).runImport();
    expect(samples).toHaveLength(tone.length);
    expect(measureMaxDifference(samples, tone)).toBe(0);
  });

  test('a WAV file with compressed samples goes through it', async () => {
    const bytes = createWavFixture({ samples: SAMPLES, formatTag: 7, bitsPerSample: 8 });
    const rig = createDecoderRig([Float32Array.of(0.75)], {}, bytes);
    expect(await rig.runImport()).toEqual([Float32Array.of(0.75)]);
  });

  test('a declared duration over 60 minutes is refused without decoding', async () => {
    const rig = createDecoderRig([], { durationSec: MAX_IMPORT_DURATION_SEC + 1 });
    await expectRefusal(rig, /60 minutes/);
    expect(rig.decoder.readFrames).not.toHaveBeenCalled();
  });

  test('a stream that runs past 60 minutes is refused', async () => {
    const readFrames = async () => new Float32Array(1000);
    const rig = createDecoderRig([], { sampleRate: 1000, readFrames });
    const result = rig.runImport({ playbackRate: 1000 / 48_000 });
    await expect(result).rejects.toMatchObject({
      userMessage: expect.stringMatching(/60 minutes/),
    });
  });

  test('a failure in the middle is refused and closes the decoder', async () => {
    const readFrames = jest.fn().mockRejectedValue(new Error('Bad frame'));
    readFrames.mockResolvedValueOnce(new Float32Array(100));
    const rig = createDecoderRig([], { readFrames });
    await expectRefusal(rig, /can’t be read/);
    expect(rig.decoder.close).toHaveBeenCalledTimes(1);
  });
});

test('mutated and truncated files give bounded, finite audio or a clear error', async () => {
  const samples = sampleSignal(createTone(1000), 0.002);
  const originals = [
    { channelCount: 2, sampleRate: 44_100, chunksBeforeData: [METADATA_CHUNK] },
    { riffId: 'RF64', isFloat: true, bitsPerSample: 32 },
    { riffId: 'RIFX', channelCount: 6, bitsPerSample: 32, extensible: { validBitCount: 24 } },
  ].map((fixture) => createWavFixture({ samples, ...fixture }));
  const byteValues = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0xff), fc.nat(255));
  const mutations = fc.array(fc.tuple(fc.nat(90), byteValues), { maxLength: 5 });
  const lengths = fc.oneof(fc.constant(Infinity), fc.nat(200));

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...originals),
      mutations,
      lengths,
      async (original, changes, length) => {
        const bytes = original.slice(0, length);
        changes.forEach(([index, value]) => (bytes[index] = value));
        const rig = createImportRig(bytes);
        const result = await rig.runImport().catch((error) => error);
        if (Array.isArray(result)) {
          expect(result[0].length).toBeLessThanOrEqual(48 * bytes.length);
          expect(result.every((channel) => channel.every(Number.isFinite))).toBe(true);
        } else {
          expect(result).toBeInstanceOf(UserFacingError);
          expect(rig.documentFiles.files.size).toBe(0);
        }
        expect(rig.cacheFiles.openHandleCount + rig.documentFiles.openHandleCount).toBe(0);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
