import { JobCancelledError } from '@/jobs/runJob';
import { convertBeatsToSeconds } from '@/song/timing';

import {
  cancelAtProgress,
  createRenderRig,
  decodeMixWav,
  failWrite,
} from '../../../test/support/createRenderRig';
import { createWavFixture } from '../../../test/support/createWavFixture';
import {
  createTone,
  measureAmplitude,
  measureFrequency,
  measureMaxDifference,
  measurePeak,
  sampleSignal,
} from '../../../test/support/signals';
import { getMixDurationSec, renderMix } from './renderMix';

const FREQUENCIES_HZ = [200, 300, 500];

/** Tracks 1 to 3 each hold one second of a tone at amplitude 0.2. */
function createToneRig(songValues) {
  const rig = createRenderRig(songValues);
  FREQUENCIES_HZ.forEach((frequencyHz, trackIndex) => {
    const file = rig.addFile([sampleSignal(createTone(frequencyHz, 0.2), 1)], { cyclic: true });
    rig.addClip(file, { trackIndex });
  });
  return rig;
}

function measureToneLevels([samples]) {
  return FREQUENCIES_HZ.map((frequencyHz) => +measureAmplitude(samples, frequencyHz).toFixed(2));
}

describe('whole song', () => {
  test('the file is a 16-bit stereo WAV file at 48 kHz', async () => {
    const rig = createRenderRig();
    const channels = [Float32Array.of(0.5, -1), Float32Array.of(0.25, 0)];
    rig.addClip(rig.addFile(channels, { cyclic: true }));
    const expectedBytes = createWavFixture({ samples: [0.5, 0.25, -1, 0], channelCount: 2 });
    expect(await rig.mixToBytes()).toEqual(expectedBytes);
  });

  test('volume and mute apply', async () => {
    const rig = createToneRig();
    rig.song.tracks[0].volume = 1.5;
    rig.song.tracks[1].muted = true;
    expect(measureToneLevels(await rig.mix())).toEqual([0.3, 0, 0.2]);
  });

  test('solo applies', async () => {
    const rig = createToneRig();
    rig.song.tracks[1].soloed = true;
    expect(measureToneLevels(await rig.mix())).toEqual([0, 0.2, 0]);
  });

  test('it runs from beat 0 to the end of the last clip, also a muted one', async () => {
    const rig = createToneRig();
    rig.song.clips.forEach((clip, index) => (clip.startBeat = index + 1));
    rig.song.tracks[2].muted = true;
    expect((await rig.mix())[0].length).toBe(2.5 * 48_000);
  });

  test('half the tempo is twice as long and an octave lower', async () => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([sampleSignal(createTone(440), 1)]));
    rig.song.tempoBpm = 60;
    const [samples] = await rig.mix();
    expect(samples.length).toBe(96_000);
    expect(measureFrequency(samples.subarray(1000, -1000))).toBeCloseTo(220, 1);
  });

  test('an empty song is refused', async () => {
    await expect(createRenderRig().mix()).rejects.toMatchObject({
      userMessage: 'There is nothing to mix down.',
    });
  });
});

describe('selection', () => {
  test('only the selected clips sound, at their track volume, ignoring mute', async () => {
    const rig = createToneRig();
    Object.assign(rig.song.tracks[1], { muted: true, volume: 0.5 });
    const block = await rig.mix({ kind: 'selection', clipIds: [rig.song.clips[1].id] });
    expect(measureToneLevels(block)).toEqual([0, 0.1, 0]);
  });

  test.each([
    [133, 86_617],
    [100, 115_200],
    [181, 63_646],
  ])("a loop at %d BPM has exactly the loop's length and no fade", async (tempoBpm, frameCount) => {
    const rig = createRenderRig({ tempoBpm: 133 });
    const file = rig.addFile([new Float32Array(86_617).fill(0.5)], { cyclic: true });
    const clip = rig.addClip(file, { startBeat: 4, durationSec: convertBeatsToSeconds(4, 133) });
    rig.song.tempoBpm = tempoBpm;
    const [samples] = await rig.mix({ kind: 'selection', clipIds: [clip.id] });
    expect(samples.length).toBe(frameCount);
    expect(measureMaxDifference(samples, new Float32Array(frameCount).fill(0.5))).toBeLessThan(
      2e-4,
    );
  });

  test('its duration is from the first start to the last end at the current tempo', () => {
    const { song } = createToneRig();
    song.clips.forEach((clip, index) => (clip.startBeat = index + 1));
    song.tempoBpm = 60;
    const clipIds = song.clips.slice(1).map((clip) => clip.id);
    expect(getMixDurationSec({ song, kind: 'selection', clipIds })).toBe(3);
  });
});

describe('stems', () => {
  test.each(['wav', 'm4a'])('each track with clips gets a numbered %s file', async (format) => {
    const rig = createToneRig();
    ['Bass', 'Bass', '../Voix é'].forEach((name, index) => (rig.song.tracks[index].name = name));
    expect(Object.keys(await rig.mixStems(format))).toEqual(
      ['1 Bass', '2 Bass', '3 .._Voix é'].map((name) => `${name}.${format}`),
    );
  });

  test('all have the length of the song', async () => {
    const rig = createToneRig();
    rig.song.clips[1].startBeat = 2;
    const stems = Object.values(await rig.mixStems()).map(decodeMixWav);
    expect(stems.map(([samples]) => samples.length)).toEqual([96_000, 96_000, 96_000]);
  });

  test('one that would clip lowers all by the same gain', async () => {
    const rig = createToneRig();
    rig.song.clips[1].gain = 8.9;
    const stems = Object.values(await rig.mixStems()).map(decodeMixWav);
    expect(stems.map(measureToneLevels)).toEqual([
      [0.1, 0, 0],
      [0, 0.89, 0],
      [0, 0, 0.1],
    ]);
  });

  test('only the zip file remains', async () => {
    const rig = createToneRig();
    await rig.mixStems();
    expect([...rig.cacheFiles.files.keys()]).toEqual([expect.stringMatching(/\/Idea\.zip$/)]);
  });
});

describe('level', () => {
  function createLoudRig(tempoBpm) {
    const rig = createRenderRig();
    const file = rig.addFile([sampleSignal(createTone(500, 1), 1)], { cyclic: true });
    for (const track of rig.song.tracks) {
      track.volume = 1.5;
      rig.addClip(file, { trackIndex: track.index });
    }
    rig.song.tempoBpm = tempoBpm;
    return rig;
  }

  test.each([120, 96])('eight full-scale tracks at 1.5 do not clip at %d BPM', async (tempoBpm) => {
    const [samples] = await createLoudRig(tempoBpm).mix();
    const expectedSamples = sampleSignal(createTone((500 * tempoBpm) / 120, 0.89), 120 / tempoBpm);
    expect(measureMaxDifference(samples, expectedSamples)).toBeLessThan(1e-3);
  });

  test('a mix that only reaches full scale keeps its level', async () => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([sampleSignal(createTone(500, 1), 0.1)]));
    expect(measurePeak((await rig.mix())[0])).toBe(1);
  });

  test('progress rises steadily through both passes', async () => {
    const fractions = [0];
    await createLoudRig(120).mix(undefined, { onProgress: (fraction) => fractions.push(fraction) });
    const increments = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
    expect(Math.min(...increments)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...increments)).toBeLessThan(0.1);
  });
});

test('the AAC encoder receives the samples of the WAV file', async () => {
  const rig = createToneRig();
  const wavSamples = Buffer.from(await rig.mixToBytes()).subarray(44);
  const m4aBytes = Buffer.from(await rig.mixToBytes({ kind: 'song' }, 'm4a'));
  expect(m4aBytes.subarray('FAKE-M4A'.length).equals(wavSamples)).toBe(true);
});

test.each([
  ['wav', 'audio/wav'],
  ['m4a', 'audio/mp4'],
])('the %s file is named after the song', async (format, mimeType) => {
  const { context, song } = createToneRig({ name: 'A/B: 夜 🎸' });
  const result = await renderMix(context, { song, kind: 'song' }, format, {});
  expect(result.cachePath.split('/')).toEqual([
    'exports',
    expect.any(String),
    `A_B_ 夜 🎸.${format}`,
  ]);
  expect(result.mimeType).toBe(mimeType);
});

describe.each([
  ['song', 'wav'],
  ['song', 'm4a'],
  ['tracks', 'wav'],
])('scope %s as %s', (kind, format) => {
  function expectNoLeftovers({ cacheFiles, documentFiles }) {
    expect(cacheFiles.files.size).toBe(0);
    expect(cacheFiles.openHandleCount + documentFiles.openHandleCount).toBe(0);
  }

  test.each([0.1, 0.8])('cancelling at %d leaves no file and no open handle', async (fraction) => {
    const rig = createToneRig();
    const result = rig.mixToBytes({ kind }, format, cancelAtProgress(fraction));
    await expect(result).rejects.toThrow(JobCancelledError);
    expectNoLeftovers(rig);
  });

  test('a failure of any write leaves no file and no open handle', async () => {
    const referenceRig = createToneRig();
    let writeCount = 0;
    referenceRig.cacheFiles.onMutation = ({ operation }) => operation === 'write' && writeCount++;
    await referenceRig.mixToBytes({ kind }, format);
    expect(writeCount).toBeGreaterThan(2);
    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
      const rig = createToneRig();
      failWrite(rig.cacheFiles, writeNumber);
      await expect(rig.mixToBytes({ kind }, format)).rejects.toThrow('Write failed');
      expectNoLeftovers(rig);
    }
  });
});

test('too little free space is refused', async () => {
  const rig = createToneRig();
  rig.cacheFiles.freeByteCount = 1000;
  await expect(rig.mix()).rejects.toMatchObject({
    userMessage: expect.stringContaining('Not enough storage'),
  });
});

test('a WAV file above 4 GB is refused', async () => {
  const rig = createToneRig();
  rig.song.clips[0].startBeat = 7 * 60 * 120;
  await expect(rig.mix()).rejects.toMatchObject({ userMessage: expect.stringContaining('4 GB') });
});

test('a long mixdown has the samples of one block of the whole song', async () => {
  const rig = createRenderRig();
  const file = rig.addFile([sampleSignal(createTone(440, 0.4), 0.5)], { cyclic: true });
  for (let beat = 0; beat < 24; beat++) {
    rig.addClip(file, { startBeat: beat });
    rig.addClip(file, { startBeat: beat * 0.97, durationSec: 0.3, reversed: true, trackIndex: 1 });
  }
  const [expectedSamples] = rig.render(0, 12 * 48_000);
  const [samples] = await rig.mix();
  expect(measureMaxDifference(samples, expectedSamples)).toBeLessThanOrEqual(0.5 / 32_768);
});
