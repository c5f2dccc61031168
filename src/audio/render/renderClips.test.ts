import { JobCancelledError } from '@/jobs/runJob';
import { convertBeatsToFrames, getClipEndBeat } from '@/song/timing';
import { getPeaksPath } from '@/storage/paths';

import {
  cancelAtProgress,
  createRenderRig,
  failWrite,
} from '../../../test/support/createRenderRig';
import { createTone, measurePeak, sampleSignal } from '../../../test/support/signals';
import { renderClips } from './renderClips';

const MINUS_80_DB = 1e-4;

/** Reversed, trimmed and overlapping clips on two tracks. */
function createArrangement(channelCount) {
  const rig = createRenderRig({ tempoBpm: 133 });
  const createChannel = (frequencyHz) => sampleSignal(createTone(frequencyHz, 0.2), 1);
  const monoFile = rig.addFile([createChannel(3331)]);
  const otherFile = rig.addFile([createChannel(447), createChannel(5009)].slice(0, channelCount));
  rig.addClip(monoFile, { startBeat: 1.37, offsetSec: 0.123_45, durationSec: 0.7, gain: 0.8 });
  rig.addClip(otherFile, { startBeat: 2, offsetSec: 0.2, durationSec: 0.654_321, reversed: true });
  rig.addClip(monoFile, { startBeat: 2.5, reversed: true, gain: 1.3, trackIndex: 1 });
  return rig;
}

function render(rig, applyTrackVolume, options = {}) {
  return renderClips(rig.context, rig.song, rig.song.clips, { applyTrackVolume }, options);
}

async function measureReplacementError(rig, applyTrackVolume) {
  const { song } = rig;
  const edgeFrames = song.clips
    .flatMap((clip) => [clip.startBeat, getClipEndBeat(clip, song.baseTempoBpm)])
    .map((beat) => convertBeatsToFrames(beat, song.tempoBpm));
  const blockBefore = await rig.mix();

  const { audioFile, startBeat, durationSec } = await render(rig, applyTrackVolume);
  song.clips = [];
  rig.addClip(audioFile, { startBeat, durationSec });
  if (applyTrackVolume) song.tracks[0].volume = 1;
  const blockAfter = await rig.mix();

  expect(blockAfter[0].length).toBe(blockBefore[0].length);
  const errors = blockBefore.map((samples, channel) => {
    const differences = samples.map((sample, frame) => sample - blockAfter[channel][frame]);
    edgeFrames.forEach((frame) => differences.fill(0, frame - 250, frame + 250));
    return measurePeak(differences);
  });
  return Math.max(...errors);
}

describe.each([
  [1, 133],
  [2, 133],
  [1, 97],
  [2, 171],
])('with %d channels at %d BPM', (channelCount, tempoBpm) => {
  test('a bounce changes the output by less than -80 dB', async () => {
    const rig = createArrangement(channelCount);
    rig.song.tempoBpm = tempoBpm;
    rig.song.tracks.forEach((track) => (track.volume = 0.7));
    expect(await measureReplacementError(rig, false)).toBeLessThan(MINUS_80_DB);
  });

  test('a merge changes the output by less than -80 dB', async () => {
    const rig = createArrangement(channelCount);
    rig.song.tempoBpm = tempoBpm;
    rig.song.tracks[0].volume = 0.4;
    rig.song.tracks[1].volume = 1.5;
    expect(await measureReplacementError(rig, true)).toBeLessThan(MINUS_80_DB);
  });
});

test.each([1, 2])('the widest source gives the result its %d channels', async (channelCount) => {
  const { audioFile } = await render(createArrangement(channelCount), false);
  expect(audioFile.channels).toBe(channelCount);
});

test('a merge includes muted tracks and keeps a sum above full scale', async () => {
  const rig = createRenderRig();
  const file = rig.addFile([new Float32Array(1000).fill(1)]);
  [0, 1].forEach((trackIndex) => rig.addClip(file, { trackIndex }));
  rig.song.tracks[1].muted = true;
  const { audioFile } = await render(rig, true);
  expect(rig.readFile(audioFile)[0][500]).toBe(2);
});

test('the peaks of the result are stored', async () => {
  const rig = createRenderRig();
  rig.addClip(rig.addFile([new Float32Array(600).fill(0.4)], { cyclic: true }));
  const { audioFile } = await render(rig, false);
  expect([...rig.documentFiles.readBytes(getPeaksPath(audioFile.id))]).toEqual([102, 102, 102]);
});

test('cancelling leaves no file and no open handle', async () => {
  const rig = createArrangement(2);
  await expect(render(rig, false, cancelAtProgress(0.5))).rejects.toThrow(JobCancelledError);
  expect(rig.documentFiles.list('audio')).toHaveLength(2);
  expect(rig.documentFiles.openHandleCount).toBe(0);
});

test.each([1, 2, 3, 4])(
  'a failure of write %d leaves no file and no open handle',
  async (number) => {
    const rig = createRenderRig();
    rig.addClip(rig.addFile([new Float32Array(600)]));
    failWrite(rig.documentFiles, number);
    await expect(render(rig, false)).rejects.toThrow('Write failed');
    expect(rig.documentFiles.list('audio')).toHaveLength(1);
    expect(rig.documentFiles.openHandleCount).toBe(0);
  },
);

test('too little free space is refused', async () => {
  const rig = createArrangement(1);
  rig.documentFiles.freeByteCount = 1000;
  await expect(render(rig, false)).rejects.toMatchObject({
    userMessage: expect.stringContaining('Not enough storage'),
  });
});
