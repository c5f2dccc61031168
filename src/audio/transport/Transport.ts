import { getBeatsPerBar, getSongEndBeat } from '@/song/timing';

import { OnsetDetector } from '../capture/OnsetDetector';
import type { Recorder } from '../capture/Recorder';
import type { AudioOutput } from '../device/AudioDevice';
import type { Timeline } from '../playback/Timeline';
import {
  findLastCycle,
  getEndFrame,
  getLengthRule,
  getStartFrame,
  scheduleEnd,
} from './captureTiming';
import { createOpenRecorder, createRecorder } from './createRecorder';
import type { PlaybackController } from './PlaybackController';
import type { RecorderSet, RecordingFault } from './RecorderSet';
import { getHeardFrame, type TransportContext } from './transportContext';
import {
  assertTransition,
  type CaptureRequest,
  createRecordingState,
  getOpenRecorder,
  type TransportState,
} from './transportState';

/** The state machine behind Play, Stop and Record. Call `synchronize` after each command. */
export class Transport {
  state: TransportState = { mode: 'idle' };
  restingBeat = 0;

  constructor(
    readonly playback: PlaybackController,
    readonly recorderSet: RecorderSet,
  ) {}

  play({ streams, song }: TransportContext): void {
    if (this.state.mode !== 'idle') return;
    const isAfterSong = song.clips.length > 0 && this.restingBeat >= getSongEndBeat(song);
    if (isAfterSong && !song.loopEnabled) this.restingBeat = 0;
    this.restingBeat = this.playback
      .start(streams.output, song, { beat: this.restingBeat })
      .getBeat(0);
    this.transitionTo({ mode: 'playing' });
  }

  /** An open recording is kept, and goes on until its last input has arrived. */
  stop(context: TransportContext): void {
    this.stopCapture(context, context.timeMs);
    if (this.state.mode === 'playing') this.stopPlayback();
  }

  seek(beat: number): void {
    const isOnlyPlaying = this.state.mode === 'playing' && this.recorderSet.recorders.length === 0;
    if (this.state.mode !== 'idle' && !isOnlyPlaying) return;
    this.restingBeat = beat;
    this.playback.seek(beat);
  }

  startCapture(context: TransportContext, request: CaptureRequest): void {
    const { settings } = context;
    const timeline = this.playback.getTimeline();
    const tapFrame = getHeardFrame(context, request.tapTimeMs);
    if (this.state.mode === 'playing' && timeline) {
      this.startWhilePlaying(context, request, timeline, tapFrame);
    } else if (this.state.mode !== 'idle') {
      return;
    } else if (settings.countInEnabled) {
      const beatCount = settings.countInBarCount * getBeatsPerBar(context.song.timeSignature);
      const pendingRecorder = this.startTimeline(context, request, undefined, beatCount);
      this.transitionTo({ mode: 'countIn', pendingRecorder });
    } else if (settings.startOnSound) {
      const inputFrame = context.streams.estimateOutputFrame(request.tapTimeMs);
      const detector = new OnsetDetector(context.streams.input.ring, inputFrame);
      this.transitionTo({ mode: 'awaitingSound', request, detector });
    } else {
      // With nothing to play along to, the song starts at the tap itself.
      const outputFrame = context.song.clips.length === 0 ? tapFrame : undefined;
      this.beginRecording(context, this.startTimeline(context, request, outputFrame));
    }
  }

  /** Closes the open recording, or cancels one that had not started at `tapTimeMs`. */
  stopCapture(context: TransportContext, tapTimeMs: number): void {
    const tapFrame = getHeardFrame(context, tapTimeMs);
    this.advanceState(context, tapFrame);
    const { state } = this;
    if (!('recorder' in state)) return this.cancelPendingCapture();
    const { recorder } = state;
    const endFrame = getEndFrame(recorder, recorder.options.timeline.getStreamFrame(tapFrame));
    if (endFrame < recorder.endFrame) scheduleEnd(recorder, endFrame);
    this.transitionTo({ mode: 'playing' });
  }

  /** Ends all recordings with the input that has arrived. Playback continues. */
  finishCaptureNow({ streams }: TransportContext): void {
    const currentFrame = streams.output.getCurrentFrame();
    if ('recorder' in this.state) {
      this.recorderSet.closeAtArrivedInput(this.state.recorder, currentFrame);
      this.transitionTo({ mode: 'playing' });
    }
    this.cancelPendingCapture();
    this.recorderSet.finishAll(currentFrame);
  }

  /** Records the cycle before the tap from the input ring buffer. */
  captureLastCycle(context: TransportContext, request: CaptureRequest): void {
    const timeline = this.playback.getTimeline();
    if (this.state.mode !== 'playing' || !timeline) return;
    const tapFrame = timeline.getStreamFrame(getHeardFrame(context, request.tapTimeMs));
    const cycle = findLastCycle(timeline, tapFrame, context.settings.snapEnabled);
    if (!cycle) return;
    const recorder = createRecorder(context, request, timeline, cycle.startFrame);
    scheduleEnd(recorder, cycle.endFrame);
    this.recorderSet.add(recorder, context.streams.output.getCurrentFrame());
  }

  /** False while `pump` would do nothing. */
  hasPendingWork(): boolean {
    return this.state.mode !== 'idle' || this.recorderSet.recorders.length > 0;
  }

  /** Runs at every device event. Returns the reason if a recording had to be ended. */
  pump(context: TransportContext): RecordingFault | null {
    const previousState = this.state;
    const { output } = context.streams;
    const currentFrame = output.getCurrentFrame();
    this.advanceState(context, getHeardFrame(context));
    const fault = this.recorderSet.consumeInput(currentFrame);
    if (fault) this.finishCaptureNow(context);
    const hasFinished = this.recorderSet.finishOldest(currentFrame, getOpenRecorder(this.state));
    if (fault || hasFinished || this.state !== previousState) this.synchronize(output);
    else this.playback.pump();
    return fault;
  }

  /** Reads the song anew, because a recording that has just finished changes it. */
  synchronize(output: AudioOutput): void {
    const { song } = this.playback;
    const { recorders, deliveredRecorder } = this.recorderSet;
    const pendingRecorder = 'pendingRecorder' in this.state ? this.state.pendingRecorder : null;
    const otherRecorders = [deliveredRecorder, pendingRecorder].filter((other) => other !== null);
    const timeline = this.playback.getTimeline();
    const isRecording = recorders.length + otherRecorders.length > 0;
    if (song && timeline && timeline.baseTempoBpm !== song.baseTempoBpm && !isRecording) {
      const beat = timeline.getBeat(this.playback.getCommandFrame());
      this.playback.start(output, song, { beat });
    }
    this.playback.synchronize(recorders, otherRecorders);
  }

  /** Takes the transitions that time or sound causes, as of output frame `heardFrame`. */
  private advanceState(context: TransportContext, heardFrame: number): void {
    const { state } = this;
    const streamFrame = this.playback.getTimeline()?.rates.getStreamFrame(heardFrame) ?? 0;
    if (state.mode === 'awaitingSound') {
      const onsetFrame = state.detector.findOnsetFrame();
      if (onsetFrame === null) return;
      const outputFrame = onsetFrame - context.latency.totalFrameCount;
      this.beginRecording(context, this.startTimeline(context, state.request, outputFrame));
    } else if ('pendingRecorder' in state) {
      const recorder = state.pendingRecorder;
      if (streamFrame >= recorder.options.startFrame) this.beginRecording(context, recorder);
    } else if ('recorder' in state) {
      if (streamFrame >= state.recorder.endFrame) this.transitionTo({ mode: 'playing' });
    } else if (this.playback.hasReachedEnd(heardFrame)) {
      this.stopPlayback();
    }
  }

  private startWhilePlaying(
    context: TransportContext,
    request: CaptureRequest,
    timeline: Timeline,
    tapOutputFrame: number,
  ): void {
    const { kind } = request;
    const lengthRule = getLengthRule(kind, context.settings);
    if (lengthRule === 'tempo') {
      return this.beginRecording(context, this.startTimeline(context, request, tapOutputFrame));
    }
    const tapFrame = timeline.getStreamFrame(tapOutputFrame);
    const moveFrame = kind === 'overdub' ? timeline.findSectionMoveFrame(tapFrame) : null;
    if (moveFrame !== null) {
      const pendingRecorder = createOpenRecorder(context, request, timeline, moveFrame);
      return this.transitionTo({ mode: 'awaitingBoundary', pendingRecorder });
    }
    const closingRecorders = this.recorderSet.recorders.filter(
      ({ options }) => options.timeline === timeline,
    );
    const commandFrame = this.playback.getCommandFrame();
    const startFrame = Math.max(
      getStartFrame(timeline, kind, lengthRule === 'beats', tapFrame, commandFrame),
      ...closingRecorders.map(({ endFrame }) => endFrame),
    );
    if (kind !== 'overdub') timeline.leaveLoop(startFrame);
    this.beginRecording(context, createOpenRecorder(context, request, timeline, startFrame));
  }

  /** Starts playback at the playhead, with a recorder at its first frame. */
  private startTimeline(
    context: TransportContext,
    request: CaptureRequest,
    outputFrame: number | undefined,
    countInBeatCount = 0,
  ): Recorder {
    const lengthRule = getLengthRule(request.kind, context.settings);
    const isOnBeat = lengthRule === 'beats' || countInBeatCount > 0;
    const beat = isOnBeat ? Math.round(this.restingBeat) : this.restingBeat;
    const timeline = this.playback.start(context.streams.output, context.song, {
      beat: lengthRule === 'tempo' ? 0 : beat,
      outputFrame,
      countInBeatCount,
      isLoopIgnored: request.kind !== 'overdub',
      isTempoRebased: lengthRule === 'tempo',
    });
    this.restingBeat = timeline.getBeat(0);
    return createOpenRecorder(context, request, timeline, 0);
  }

  private beginRecording({ streams }: TransportContext, recorder: Recorder): void {
    this.recorderSet.add(recorder, streams.output.getCurrentFrame());
    this.transitionTo(createRecordingState(recorder));
  }

  private cancelPendingCapture(): void {
    const { mode } = this.state;
    if (mode === 'awaitingBoundary') this.transitionTo({ mode: 'playing' });
    else if (mode === 'countIn' || mode === 'awaitingSound') this.stopPlayback();
  }

  private stopPlayback(): void {
    this.playback.stop();
    this.transitionTo({ mode: 'idle' });
  }

  private transitionTo(state: TransportState): void {
    assertTransition(this.state.mode, state.mode);
    this.state = state;
  }
}
