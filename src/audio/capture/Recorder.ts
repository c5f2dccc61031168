import { convertFramesToBeats, type FrameRange, SAMPLE_RATE } from '@/song/timing';
import type { FileStore } from '@/storage/FileStore';

import { Resampler } from '../dsp/Resampler';
import type { RecordingKind, RecordingPreview } from '../engineStatus';
import type { QueueSource } from '../playback/QueueFeed';
import type { RateChange } from '../playback/RateMap';
import type { Timeline } from '../playback/Timeline';
import { applyEdgeFade, EDGE_FADE_FRAME_COUNT } from '../render/renderTrackBlock';
import { applyFadeIn, BOUNDARY_FADE_FRAME_COUNT } from './boundaryFades';
import type { FinishedRecording } from './finishRecording';
import { createMonitorSource } from './monitorSource';
import type { RecordingDescriptor } from './recordingDescriptor';
import { RecordingWriter } from './RecordingWriter';
import { RingBuffer } from './RingBuffer';

// Input frames per call of `consumeInput`, which bound its duration when there is a backlog.
const COPY_SLICE_FRAME_COUNT = SAMPLE_RATE;
const RESAMPLE_SLICE_FRAME_COUNT = SAMPLE_RATE / 10;

/** Covers how far the end can lie behind the written frames: half a beat and the tap's age. */
const HISTORY_FRAME_COUNT = 8 * SAMPLE_RATE;

interface RecorderOptions {
  id: string;
  songId: string;
  trackId: string;
  trackIndex: number;
  kind: RecordingKind;
  lengthRule: RecordingDescriptor['lengthRule'];
  files: FileStore;
  timeline: Timeline;
  /** The aligned input. */
  input: RingBuffer;
  /** The stream frame at which the recording begins. It may be in the past. */
  startFrame: number;
  /** Input frame n + `latencyFrameCount` is what was played while output frame n was heard. */
  latencyFrameCount: number;
  ioBufferFrameCount: number;
}

/** One recording: it reads the input, converts it to the natural rate and writes it. */
export class Recorder {
  readonly writer: RecordingWriter;
  /** The stream frame at which the recording ends; infinite until that is known. */
  endFrame = Infinity;
  /** The stream frame after the last written one. */
  writtenFrame: number;
  /** The region that a first loop will set, once its end is known. */
  loop: FrameRange | null = null;
  /** The rate is constant for the whole recording, also where it starts before this change. */
  readonly rateChange: RateChange;
  private readonly resampler: Resampler;
  /** The input at the natural rate, by stream frame. */
  private readonly history: RingBuffer;
  /** The stream frames at which the writer changed its file or its position in it. */
  private spliceFrames: number[] = [];
  private inputFrame: number;

  constructor(readonly options: RecorderOptions) {
    const { id, songId, trackId, kind, lengthRule, timeline, startFrame } = options;
    const preRollFrame = startFrame - BOUNDARY_FADE_FRAME_COUNT;
    this.rateChange = timeline.rates.getLastChange();
    this.resampler = new Resampler(this.rateChange.rate);
    this.history = new RingBuffer(HISTORY_FRAME_COUNT, preRollFrame);
    this.writtenFrame = startFrame;
    this.inputFrame = this.getInputFrame(preRollFrame);
    this.writer = new RecordingWriter(options.files, timeline.path, {
      formatVersion: 1,
      id,
      songId,
      trackId,
      kind,
      baseTempoBpm: timeline.baseTempoBpm,
      timeSignature: timeline.timeSignature,
      lengthRule,
      entryFrame: 0,
      preRoll: [],
      areFadesApplied: false,
      parts: [],
    });
  }

  getInputFrame(streamFrame: number): number {
    const { rateChange } = this;
    const elapsedFrameCount = Math.round((streamFrame - rateChange.streamFrame) / rateChange.rate);
    return rateChange.outputFrame + elapsedFrameCount + this.options.latencyFrameCount;
  }

  /**
   * Writes one slice of the input that has arrived. It stays behind `currentOutputFrame`, so that
   * a negative latency cannot put the current cycle where playback has yet to read.
   * Returns whether there was input to read.
   */
  consumeInput(currentOutputFrame: number): boolean {
    const { input, latencyFrameCount } = this.options;
    const frameCount = Math.min(
      Math.min(input.endFrame, currentOutputFrame + latencyFrameCount) - this.inputFrame,
      this.rateChange.rate === 1 ? COPY_SLICE_FRAME_COUNT : RESAMPLE_SLICE_FRAME_COUNT,
    );
    if (frameCount <= 0 || this.isComplete()) return false;
    this.history.append(this.resampler.process(input.read(this.inputFrame, frameCount)));
    this.inputFrame += frameCount;
    this.writeHistory();
    return true;
  }

  isComplete(): boolean {
    return this.writtenFrame >= this.endFrame;
  }

  /** Input that has not been written up to `endFrame` becomes silence. */
  finish(): FinishedRecording {
    const { kind, startFrame } = this.options;
    const audioEndFrame = Math.min(this.endFrame, this.writtenFrame);
    if (kind === 'overdub' && audioEndFrame > startFrame) {
      // Removing the faded-in remainder leaves a fade-out on this layer and the others intact.
      const fadeFrame = Math.max(startFrame, audioEndFrame - BOUNDARY_FADE_FRAME_COUNT);
      const remainder = this.readWrittenFrames(fadeFrame, this.writtenFrame - fadeFrame);
      this.writer.subtract(fadeFrame, applyFadeIn(remainder));
    }
    return this.writer.finish(this.endFrame);
  }

  /** What was added to the files at these recent stream frames; silence where nothing was. */
  readWrittenFrames(startFrame: number, frameCount: number): Float32Array {
    return this.readSplicedFrames(startFrame, frameCount)
      .fill(0, 0, Math.max(0, this.options.startFrame - startFrame))
      .fill(0, Math.max(0, this.writtenFrame - startFrame));
  }

  createMonitorSource(): QueueSource {
    return createMonitorSource(this);
  }

  getPreviews(): RecordingPreview[] {
    const { trackId, timeline } = this.options;
    const getBeat = (frame: number): number => convertFramesToBeats(frame, timeline.baseTempoBpm);
    return this.writer.parts.map((part) => ({
      id: part.fileId,
      trackId,
      startBeat: getBeat(part.recordedRange.startFrame),
      endBeat: getBeat(Math.min(part.recordedRange.endFrame, this.loop?.endFrame ?? Infinity)),
      peaks: part.getPeaks(),
      peaksStartBeat: getBeat(part.span.startFrame),
      layerCount: part.layerCount,
    }));
  }

  private writeHistory(): void {
    const { history, writer } = this;
    const { startFrame } = this.options;
    const endFrame = Math.min(history.endFrame, this.endFrame);
    if (endFrame <= this.writtenFrame) return;
    if (this.writtenFrame === startFrame) {
      const preRoll = history.read(
        startFrame - BOUNDARY_FADE_FRAME_COUNT,
        BOUNDARY_FADE_FRAME_COUNT,
      );
      writer.descriptor.preRoll = Array.from(applyFadeIn(preRoll));
    }
    while (this.writtenFrame < endFrame) {
      if (writer.isSplice(this.writtenFrame)) this.addSplice(this.writtenFrame);
      const samples = this.readSplicedFrames(this.writtenFrame, endFrame - this.writtenFrame);
      this.writtenFrame += writer.writeRun(this.writtenFrame, samples);
    }
  }

  /** Fades out the frames that were written before `frame`. Those after it will fade in. */
  private addSplice(frame: number): void {
    const fadeFrame = frame - EDGE_FADE_FRAME_COUNT;
    const written = this.readWrittenFrames(fadeFrame, EDGE_FADE_FRAME_COUNT);
    const isRecent = (other: number): boolean =>
      other < frame && other > frame - HISTORY_FRAME_COUNT;
    this.spliceFrames = [...this.spliceFrames.filter(isRecent), frame];
    const faded = this.readWrittenFrames(fadeFrame, EDGE_FADE_FRAME_COUNT);
    const excess = written.map((sample, index) => sample - faded[index]);
    this.writer.subtract(fadeFrame, excess);
  }

  private readSplicedFrames(startFrame: number, frameCount: number): Float32Array {
    const samples = this.history.read(startFrame, frameCount);
    for (const frame of this.spliceFrames) applyEdgeFade([samples], frame - startFrame);
    return samples;
  }
}
