import { unzipSync } from 'fflate';

import { SAMPLE_RATE } from '@/song/timing';

import { decodeMixWav } from '../../../test/support/createRenderRig';
import { addTestClip, createEditorRig, flushPromises } from '../../../test/support/createStoreRig';
import { getNoticeMessages } from '../../../test/support/musician';
import { createStoredSongRig } from '../../../test/support/persistenceRig';
import {
  createTone,
  findOnsetFrames,
  measureMaxDifference,
  measurePeak,
  sampleSignal,
} from '../../../test/support/signals';
import { createToneSamples, listPaths } from '../../../test/support/storedSongs';
import { deleteSelection, selectAllClips } from '../editor/clipThunks';
import { setSelection } from '../editor/editorSlice';
import { loopSelection } from '../editor/songControlThunks';
import { commitTrackVolume } from '../editor/trackThunks';
import { cancelJob } from '../jobs/jobThunks';
import { togglePlayback } from '../transport/playbackThunks';
import { mixDown } from './mixdownThunks';

const SHARE_SONG = { scope: 'song', format: 'wav', destination: 'share' };

function getSharedChannels(rig) {
  return decodeMixWav(rig.system.sharedFiles.at(-1).bytes);
}

describe('mixDown', () => {
  let rig;
  beforeEach(async () => {
    rig = await createStoredSongRig();
  });

  it.each([
    ['wav', 'audio/wav'],
    ['m4a', 'audio/mp4'],
  ])('shares one %s file that is named after the song', async (format, mimeType) => {
    expect(await rig.dispatch(mixDown({ ...SHARE_SONG, format }))).toBe('completed');
    expect(rig.system.sharedFiles).toMatchObject([
      { cachePath: expect.stringContaining(`/Stored song.${format}`), mimeType },
    ]);
  });

  it('shares only the selected clips for the scope "selection"', async () => {
    rig.dispatch(setSelection([rig.getSong().clips[1].id]));
    await rig.dispatch(mixDown({ ...SHARE_SONG, scope: 'selection' }));
    expect(getSharedChannels(rig)[0]).toHaveLength(0.06 * SAMPLE_RATE);
  });

  it('shares a zip file of stems for the scope "tracks"', async () => {
    await rig.dispatch(mixDown({ ...SHARE_SONG, scope: 'tracks' }));
    const stems = unzipSync(rig.system.sharedFiles[0].bytes);
    expect(Object.keys(stems)).toEqual(['1 Track 1.wav', '2 Track 2.wav']);
  });

  it('puts the same file on the pasteboard as it would share', async () => {
    await rig.dispatch(mixDown({ ...SHARE_SONG, destination: 'pasteboard' }));
    expect(rig.system.sharedFiles).toEqual([]);

    await rig.dispatch(mixDown(SHARE_SONG));
    const { bytes, mimeType } = rig.system.sharedFiles[0];
    expect(rig.device.pasteboard.content).toEqual({ bytes, mimeType });
  });

  it('leaves no file in the cache after Copy Audio', async () => {
    await rig.dispatch(mixDown({ ...SHARE_SONG, destination: 'pasteboard' }));
    expect(listPaths(rig.services.cacheFiles)).toEqual([]);
  });

  it('keeps only the last three of many shared files', async () => {
    for (let index = 0; index < 5; index++) await rig.dispatch(mixDown(SHARE_SONG));
    const sharedPaths = rig.system.sharedFiles.map(({ cachePath }) => cachePath);
    expect(listPaths(rig.services.cacheFiles)).toEqual(sharedPaths.slice(-3));
  });

  it.each([
    ['share', () => rig.system.sharedFiles.length > 0],
    ['pasteboard', () => rig.device.pasteboard.content !== null],
  ])('waits for the foreground with the destination "%s"', async (destination, isDelivered) => {
    const outcome = rig.dispatch(mixDown({ ...SHARE_SONG, destination }));
    rig.system.setForeground(false);
    await new Promise((resolve) => {
      rig.store.subscribe(() => rig.getState().job?.progress === 1 && resolve());
    });
    await flushPromises();
    expect(isDelivered()).toBe(false);

    rig.system.setForeground(true);
    await outcome;
    expect(isDelivered()).toBe(true);
  });

  it('keeps the screen awake while it renders', async () => {
    const outcome = rig.dispatch(mixDown(SHARE_SONG));
    expect(rig.system.isKeptAwake).toBe(true);

    await outcome;
    expect(rig.system.isKeptAwake).toBe(false);
  });

  it('renders the song as it was at the start', async () => {
    const outcome = rig.dispatch(mixDown(SHARE_SONG));
    rig.dispatch(selectAllClips());
    rig.dispatch(deleteSelection());

    await outcome;
    expect(measurePeak(getSharedChannels(rig)[0])).toBeGreaterThan(0.24);
  });

  it('keeps the file in the cache and says so if sharing is unavailable', async () => {
    rig.system.isSharingAvailable = false;
    await rig.dispatch(mixDown(SHARE_SONG));

    expect(listPaths(rig.services.cacheFiles)).toHaveLength(1);
    expect(getNoticeMessages(rig)).toEqual([expect.stringContaining('Sharing isn’t available')]);
  });

  it('tells the user if the share sheet does not open', async () => {
    rig.services.shareFile = () => Promise.reject(new Error('Another share request is pending'));
    await rig.dispatch(mixDown(SHARE_SONG));
    expect(getNoticeMessages(rig)).toEqual(['Couldn’t open the share sheet. Try again.']);
  });

  it('shows "Mixdown failed" and leaves no file after a render error', async () => {
    rig.system.setRenderError(true);

    expect(await rig.dispatch(mixDown(SHARE_SONG))).toBe('failed');
    expect(getNoticeMessages(rig)).toEqual(['Mixdown failed']);
    expect(listPaths(rig.services.cacheFiles)).toEqual([]);
  });

  it('shares nothing and shows nothing when cancelled', async () => {
    const outcome = rig.dispatch(mixDown(SHARE_SONG));
    rig.dispatch(cancelJob());

    expect(await outcome).toBe('cancelled');
    expect([...rig.system.sharedFiles, ...getNoticeMessages(rig)]).toEqual([]);
  });

  it('refuses an empty song', async () => {
    rig = await createEditorRig();
    await rig.dispatch(mixDown(SHARE_SONG));
    expect(getNoticeMessages(rig)).toEqual(['Mixdown failed. There is nothing to mix down.']);
  });

  it('equals what playback produced, within 16-bit rounding', async () => {
    rig = await createEditorRig();
    // Silence first, so that the fade at the start of playback changes nothing.
    rig.dispatch(addTestClip({ channels: [createToneSamples(440, 1)], startBeat: 0.5 }));
    const stereoChannels = [createToneSamples(523, 1), createToneSamples(659, 1)];
    const edits = { offsetSec: 0.1, durationSec: 0.7, reversed: true, gain: 0.8 };
    rig.dispatch(addTestClip({ channels: stereoChannels, trackIndex: 1, startBeat: 1, ...edits }));
    rig.dispatch(addTestClip({ channels: [createToneSamples(97, 0.5)], startBeat: 1.25 }));
    rig.dispatch(commitTrackVolume(rig.getSong().tracks[1].id, 1.25));
    await rig.dispatch(togglePlayback());
    const playedSamples = rig.device.captureOutput(1600);

    await rig.dispatch(mixDown(SHARE_SONG));
    const [mixedSamples] = getSharedChannels(rig);
    const delayFrameCount = findOnsetFrames(playedSamples)[0] - findOnsetFrames(mixedSamples)[0];
    expect(mixedSamples).toHaveLength(1.25 * SAMPLE_RATE);
    expect(
      measureMaxDifference(playedSamples.subarray(delayFrameCount), mixedSamples),
    ).toBeLessThanOrEqual(2 ** -15);
  });
});

describe('playback during a mixdown', () => {
  const TONE_PERIOD_FRAME_COUNT = 100;

  afterEach(() => {
    jest.restoreAllMocks();
  });

  /** Loops a tone, and returns the output from the start of the render until 1 s after its end. */
  async function captureOutputDuringMixdown(rig) {
    const tone = sampleSignal(createTone(SAMPLE_RATE / TONE_PERIOD_FRAME_COUNT), 2);
    const loopClip = rig.dispatch(addTestClip({ channels: [tone], cyclic: true }));
    rig.dispatch(addTestClip({ channels: [tone], startBeat: 40 }));
    rig.dispatch(setSelection([loopClip.id]));
    rig.dispatch(loopSelection());
    await rig.dispatch(togglePlayback());
    await rig.advance(500);

    // Each write blocks JavaScript for 20 ms. Device events are delivered only between slices.
    const startFrame = rig.device.getHeardFrame();
    const failWrite = rig.services.cacheFiles.onMutation;
    rig.services.cacheFiles.onMutation = (mutation) => {
      rig.device.stall(20);
      failWrite(mutation);
    };
    jest.spyOn(performance, 'now').mockImplementation(() => rig.device.getTimeMs());
    const eventLoop = setInterval(() => rig.device.advance(1), 0);
    const outcome = await rig.dispatch(mixDown({ ...SHARE_SONG, format: 'm4a' }));
    clearInterval(eventLoop);
    await rig.advance(1000);

    const frameCount = rig.device.getHeardFrame() - startFrame;
    return { outcome, samples: rig.device.output.readSamples(startFrame, frameCount) };
  }

  function expectUninterruptedTone(samples) {
    const laterSamples = samples.subarray(TONE_PERIOD_FRAME_COUNT);
    expect(measurePeak(samples)).toBeCloseTo(0.5);
    expect(measureMaxDifference(samples, laterSamples)).toBeLessThan(1e-6);
  }

  it('has no gap during a render that is longer than the queued audio', async () => {
    const { outcome, samples } = await captureOutputDuringMixdown(await createEditorRig());

    expect(outcome).toBe('completed');
    expect(samples.length).toBeGreaterThan(3 * SAMPLE_RATE);
    expectUninterruptedTone(samples);
  });

  it('is not affected by a failed render', async () => {
    const rig = await createEditorRig();
    rig.system.setRenderError(true);
    const { outcome, samples } = await captureOutputDuringMixdown(rig);

    expect(outcome).toBe('failed');
    expectUninterruptedTone(samples);
  });
});
