import { addClips } from '@/song/clips';
import { fitTempoToLoop } from '@/song/fitTempo';
import type { AudioFile, Clip, Song } from '@/song/model';
import {
  convertBeatsToFrames,
  convertBeatsToSeconds,
  convertFrameRangeToBeats,
  convertFramesToBeats,
  findBeatAtFrame,
  getClipEndBeat,
} from '@/song/timing';
import type { FileStore } from '@/storage/FileStore';
import { getAudioPath } from '@/storage/paths';

import { addOverlap } from '../dsp/addOverlap';
import { createAudioFile, StoredWavWriter } from '../wav/storedWav';
import { applyFadeIn, BOUNDARY_FADE_FRAME_COUNT, getPreRollFrames } from './boundaryFades';
import {
  appendDescriptor,
  getPartFileId,
  type PartDescriptor,
  type RecordingDescriptor,
} from './recordingDescriptor';

/** The shortest recording with snap off: 50 ms. */
export const MIN_RECORDING_FRAME_COUNT = 2400;

export interface FinishedRecording {
  descriptor: RecordingDescriptor;
  /** The base tempo at which the clips' beats were computed. */
  baseTempoBpm: number;
  clips: Clip[];
  audioFiles: AudioFile[];
}

/** The end of a part that was never closed: where Stop would have put it. */
function inferEndFrame(
  { lengthRule, baseTempoBpm }: RecordingDescriptor,
  part: PartDescriptor,
  fileFrameCount: number,
): number {
  let endFrame = Math.max(fileFrameCount, part.startFrame + MIN_RECORDING_FRAME_COUNT);
  if (lengthRule === 'beats') {
    const getNearestBeat = (frame: number): number =>
      Math.round(convertFramesToBeats(part.songFrame + frame, baseTempoBpm));
    const endBeat = Math.max(getNearestBeat(fileFrameCount), getNearestBeat(part.startFrame) + 1);
    endFrame = convertBeatsToFrames(endBeat, baseTempoBpm) - part.songFrame;
  }
  const spanFrameCount = part.spanFrameCount ?? Infinity;
  return fileFrameCount >= spanFrameCount ? spanFrameCount : Math.min(endFrame, spanFrameCount);
}

function fadeOutBefore(writer: StoredWavWriter, endFrame: number): void {
  const startFrame = Math.max(0, endFrame - BOUNDARY_FADE_FRAME_COUNT);
  const [samples] = writer.readFrames(startFrame, endFrame - startFrame);
  writer.writeFrames(startFrame, [applyFadeIn(samples.reverse()).reverse()]);
}

function addPreRoll(
  writer: StoredWavWriter,
  preRoll: Float32Array,
  preRollFrame: number,
  fileEndFrame: number,
): void {
  const startFrame = Math.max(0, preRollFrame);
  const frameCount = Math.min(preRollFrame + preRoll.length, fileEndFrame) - startFrame;
  if (frameCount <= 0) return;
  const block = writer.readFrames(startFrame, frameCount);
  addOverlap(block[0], preRoll, preRollFrame - startFrame);
  writer.writeFrames(startFrame, block);
}

/** Completes a part's file. Returns null if it holds no audio. */
function finishPartFile(
  files: FileStore,
  descriptor: RecordingDescriptor,
  partIndex: number,
): { audioFile: AudioFile; endFrame: number } | null {
  const part = descriptor.parts[partIndex];
  const fileId = getPartFileId(descriptor.id, partIndex);
  if (!files.exists(getAudioPath(fileId))) return null;
  const writer = new StoredWavWriter(files, getAudioPath(fileId), 1);
  try {
    const fileFrameCount = writer.getFrameCount();
    const endFrame = part.endFrame ?? inferEndFrame(descriptor, part, fileFrameCount);
    if (Math.min(fileFrameCount, endFrame) <= part.startFrame) return null;

    const isFirstLoop = descriptor.kind === 'firstLoop';
    const cycleFrameCount = isFirstLoop ? endFrame : part.spanFrameCount;
    if (!descriptor.areFadesApplied && (isFirstLoop || fileFrameCount < endFrame)) {
      fadeOutBefore(writer, Math.min(fileFrameCount, endFrame));
    }
    if (!descriptor.areFadesApplied && partIndex === 0) {
      const preRoll = Float32Array.from(descriptor.preRoll);
      for (const frame of getPreRollFrames(descriptor, cycleFrameCount)) {
        addPreRoll(writer, preRoll, frame, endFrame);
      }
    }
    writer.finish(endFrame);
    part.endFrame = endFrame;
    const isCyclic = part.startFrame === 0 && endFrame === cycleFrameCount;
    return { audioFile: createAudioFile(fileId, 1, endFrame, isCyclic), endFrame };
  } finally {
    writer.close();
  }
}

/** Turns a descriptor and its files into clips, after the closing tap or after a crash. */
export function finishRecording(
  files: FileStore,
  descriptor: RecordingDescriptor,
): FinishedRecording {
  const recording: FinishedRecording = {
    descriptor,
    baseTempoBpm: descriptor.baseTempoBpm,
    clips: [],
    audioFiles: [],
  };
  descriptor.parts.forEach((part, partIndex) => {
    const finishedFile = finishPartFile(files, descriptor, partIndex);
    if (!finishedFile) return;
    const { audioFile, endFrame } = finishedFile;
    if (descriptor.lengthRule === 'tempo') {
      const { baseTempoBpm, timeSignature } = descriptor;
      recording.baseTempoBpm = fitTempoToLoop(endFrame, baseTempoBpm, timeSignature);
    }
    const { baseTempoBpm } = recording;
    const { startBeat, endBeat } = convertFrameRangeToBeats(
      { startFrame: part.songFrame + part.startFrame, endFrame: part.songFrame + endFrame },
      baseTempoBpm,
    );
    recording.audioFiles.push(audioFile);
    recording.clips.push({
      id: audioFile.id,
      trackId: descriptor.trackId,
      audioFileId: audioFile.id,
      startBeat,
      offsetSec: part.startFrame / audioFile.sampleRate,
      durationSec: convertBeatsToSeconds(endBeat - startBeat, baseTempoBpm),
      reversed: false,
      gain: 1,
    });
  });
  if (descriptor.parts.length > 0)
    appendDescriptor(files, { ...descriptor, areFadesApplied: true });
  return recording;
}

/** Adds the clips. A first loop also sets the loop region and, if it was asked to, both tempos. */
export function addRecording(song: Song, recording: FinishedRecording): Song {
  const { descriptor, clips, audioFiles, baseTempoBpm } = recording;
  const recordedSong = addClips(song, clips, audioFiles);
  if (descriptor.kind !== 'firstLoop' || clips.length === 0) return recordedSong;

  // Changing the base tempo would move clips that were added during the recording.
  const isSettingTempo = descriptor.lengthRule === 'tempo' && song.clips.length === 0;
  const tempos = isSettingTempo ? { tempoBpm: baseTempoBpm, baseTempoBpm } : {};
  const clipTempoBpm = isSettingTempo ? baseTempoBpm : song.baseTempoBpm;
  const endFrame = convertBeatsToFrames(getClipEndBeat(clips[0], clipTempoBpm), clipTempoBpm);
  return {
    ...recordedSong,
    ...tempos,
    loopStartBeat: clips[0].startBeat,
    loopEndBeat: findBeatAtFrame(endFrame, clipTempoBpm),
    loopEnabled: true,
  };
}
