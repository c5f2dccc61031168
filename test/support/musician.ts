// Actions of a musician on a rig from createStoreRig.
import { getPlaybackStartFrame } from '@/audio/playback/scheduling';
import { AudioFileReader } from '@/audio/wav/AudioFileReader';
import { getFileFrameCount } from '@/audio/wav/storedWav';
import { getClipEndBeat } from '@/song/timing';
import { setLoopRegion, toggleLoop } from '@/store/editor/songControlThunks';
import { togglePlayback } from '@/store/transport/playbackThunks';
import { tapRecord } from '@/store/transport/recordingThunks';

import { addTestClip } from './createStoreRig';

/** Taps Record, waits `durationMs`, and taps again. */
export async function recordFor(rig, durationMs) {
  await rig.dispatch(tapRecord());
  await rig.advance(durationMs);
  await rig.dispatch(tapRecord());
}

/** Makes `signal`, whose time 0 is now, the sound at the microphone. */
export function playIntoMicrophone(rig, signal) {
  const startSec = rig.device.getTimeMs() / 1000;
  rig.device.inputSignal = (timeSec) => signal(timeSec - startSec);
}

/** Adds `samples` as a recorded loop on the first track and loops its first `beatCount` beats. */
export function addLoop(rig, samples, beatCount, clipFields = {}) {
  rig.dispatch(addTestClip({ channels: [samples], cyclic: true, ...clipFields }));
  rig.dispatch(setLoopRegion(0, beatCount));
  if (!rig.getSong().loopEnabled) rig.dispatch(toggleLoop());
}

/** Starts playback and advances until its first frame, which it returns, is heard. */
export async function startPlayback(rig) {
  const startFrame = getPlaybackStartFrame(rig.device.output);
  await rig.dispatch(togglePlayback());
  rig.device.advance((startFrame - rig.device.getHeardFrame()) / 48);
  return startFrame;
}

/** Advances until the playhead next passes `beat`, to within 1 ms. */
export function advanceToBeat(rig, beat) {
  const isAtOrAfter = () => rig.engine.getPosition().beat >= beat;
  while (isAtOrAfter()) rig.device.advance(1);
  while (!isAtOrAfter()) rig.device.advance(1);
}

export function getMode(rig) {
  return rig.getState().transport.status.mode;
}

export function getNoticeMessages(rig) {
  return rig.getState().notices.map((notice) => notice.message);
}

/** Each clip as [track index, start beat, end beat]. */
export function describeClips(song) {
  return song.clips.map((clip) => [
    song.tracks.findIndex((track) => track.id === clip.trackId),
    Number(clip.startBeat.toFixed(6)),
    Number(getClipEndBeat(clip, song.baseTempoBpm).toFixed(6)),
  ]);
}

/** The whole file of a clip. */
export function readClipFile(rig, clip, song = rig.getSong()) {
  const reader = new AudioFileReader(rig.services.documentFiles);
  const file = song.audioFiles[clip.audioFileId];
  const [samples] = reader.readFrames(file, 0, getFileFrameCount(file));
  reader.closeAll();
  return samples;
}
