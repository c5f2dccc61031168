import type { TimeSignature } from '@/song/model';
import {
  convertBeatsToFrames,
  convertFramesToBeats,
  type FrameRange,
  getBeatsPerBar,
  getFramesPerBeat,
} from '@/song/timing';

import { RateMap } from './RateMap';
import { containsFrame, isSameRange, SongPath } from './SongPath';

interface TimelineOptions {
  baseTempoBpm: number;
  timeSignature: TimeSignature;
  rate: number;
  /** The output frame of the first count-in click or, without a count-in, of `songFrame`. */
  outputFrame: number;
  /** Inside `loop` if that is set. */
  songFrame: number;
  loop: FrameRange | null;
  countInBeatCount: number;
}

/**
 * One run of the transport. Clips, clicks, recordings and the playhead all take their position
 * from it: output frame > stream frame > song frame. Stream frame 0 is the end of the count-in.
 */
export class Timeline {
  readonly rates: RateMap;
  readonly path: SongPath;
  readonly timeSignature: TimeSignature;
  readonly countInBeatCount: number;
  /** Changes only when a first loop sets the tempo. */
  baseTempoBpm: number;
  private outgoingLoop: { loop: FrameRange; endStreamFrame: number } | null = null;

  constructor(options: TimelineOptions) {
    const { baseTempoBpm, countInBeatCount, outputFrame, songFrame, loop } = options;
    this.baseTempoBpm = baseTempoBpm;
    this.timeSignature = options.timeSignature;
    this.countInBeatCount = countInBeatCount;
    const streamFrame = -countInBeatCount * getFramesPerBeat(baseTempoBpm);
    this.rates = new RateMap({ outputFrame, streamFrame, rate: Math.fround(options.rate) });
    const isJump = songFrame !== (loop?.startFrame ?? 0);
    this.path = new SongPath({ streamFrame: 0, songFrame, loop, isJump });
  }

  getRate(): number {
    return this.rates.getLastChange().rate;
  }

  /** The whole stream frame at `outputFrame`, or 0 before the end of the count-in. */
  getStreamFrame(outputFrame: number): number {
    return Math.max(0, Math.round(this.rates.getStreamFrame(outputFrame)));
  }

  getBeat(streamFrame: number): number {
    return convertFramesToBeats(this.path.getSegment(streamFrame).songFrame, this.baseTempoBpm);
  }

  /** The stream frame of the beat, loop wrap or jump that is nearest to `streamFrame`. */
  snapToBeat(streamFrame: number): number {
    const beatFrameCount = Math.ceil(getFramesPerBeat(this.baseTempoBpm));
    const startFrame = Math.max(0, streamFrame - beatFrameCount);
    const endFrame = streamFrame + beatFrameCount;
    const candidates = this.getBeats(startFrame, endFrame).map((beat) => beat.streamFrame);
    for (const segment of this.path.getSegments(startFrame, endFrame)) {
      if (segment.songFrame === segment.loop?.startFrame) candidates.push(segment.streamFrame);
    }
    const getDistance = (frame: number): number => Math.abs(frame - streamFrame);
    return candidates.sort((a, b) => getDistance(a) - getDistance(b))[0] ?? streamFrame;
  }

  /**
   * The whole beats that are played from stream frame `startFrame` up to `endFrame`.
   * `roundingError` is the exact position minus `streamFrame`.
   */
  getBeats(
    startFrame: number,
    endFrame: number,
  ): { beat: number; streamFrame: number; roundingError: number }[] {
    const { baseTempoBpm } = this;
    const beats = [];
    for (const segment of this.path.getSegments(startFrame, endFrame)) {
      let beat = Math.floor(convertFramesToBeats(segment.songFrame, baseTempoBpm));
      for (; ; beat++) {
        const songFrame = convertBeatsToFrames(beat, baseTempoBpm);
        const offset = songFrame - segment.songFrame;
        if (offset >= segment.frameCount) break;
        if (offset < 0) continue;
        const roundingError = beat * getFramesPerBeat(baseTempoBpm) - songFrame;
        beats.push({ beat, streamFrame: segment.streamFrame + offset, roundingError });
      }
    }
    return beats;
  }

  /**
   * Changes the loop from `streamFrame` on and cancels a pending change. Inside the new loop,
   * playback continues to its end. Outside, playback enters it at the end of the old loop, or
   * without one when it reaches the new loop or, if that lies behind, the next bar.
   */
  changeLoop(loop: FrameRange | null, streamFrame: number): void {
    const { path } = this;
    path.removeSectionsAfter(streamFrame);
    this.outgoingLoop = null;
    const { songFrame, loop: oldLoop } = path.getSegment(streamFrame);
    if (isSameRange(loop, oldLoop)) return;

    let boundaryFrame: number;
    if (!loop || containsFrame(loop, songFrame)) {
      path.addSection({ streamFrame, songFrame, loop, isJump: false });
      boundaryFrame = Math.min(oldLoop?.endFrame ?? songFrame, loop?.endFrame ?? songFrame);
    } else {
      boundaryFrame =
        oldLoop?.endFrame ??
        (songFrame < loop.startFrame ? loop.startFrame : this.getNextBarFrame(songFrame));
      const jumpFrame = streamFrame + boundaryFrame - songFrame;
      path.addSection({ streamFrame: jumpFrame, songFrame: loop.startFrame, loop, isJump: true });
    }
    if (loop && oldLoop) {
      this.outgoingLoop = {
        loop: oldLoop,
        endStreamFrame: streamFrame + boundaryFrame - songFrame,
      };
    }
  }

  /** Plays straight on from `streamFrame`, which may be in the past if nothing wrapped since. */
  leaveLoop(streamFrame: number): void {
    const { songFrame } = this.path.getSegment(streamFrame);
    this.outgoingLoop = null;
    this.path.addSection({ streamFrame, songFrame, loop: null, isJump: false });
  }

  seek(songFrame: number, loop: FrameRange | null, streamFrame: number): void {
    this.outgoingLoop = null;
    this.path.addSection({ streamFrame, songFrame, loop, isJump: true });
  }

  /** The replaced loop, until the boundary at which the change takes effect. */
  getOutgoingLoop(streamFrame: number): FrameRange | null {
    const { outgoingLoop } = this;
    return outgoingLoop && streamFrame < outgoingLoop.endStreamFrame ? outgoingLoop.loop : null;
  }

  /** The stream frame of a pending move to a loop that does not overlap the sounding one. */
  findSectionMoveFrame(streamFrame: number): number | null {
    const oldLoop = this.getOutgoingLoop(streamFrame);
    const { loop, streamFrame: moveFrame } = this.path.getLastSection();
    if (!oldLoop || !loop || moveFrame <= streamFrame) return null;
    const isOverlapping = loop.startFrame < oldLoop.endFrame && oldLoop.startFrame < loop.endFrame;
    return isOverlapping ? null : moveFrame;
  }

  private getNextBarFrame(songFrame: number): number {
    const beatsPerBar = getBeatsPerBar(this.timeSignature);
    const barIndex = Math.floor(convertFramesToBeats(songFrame, this.baseTempoBpm) / beatsPerBar);
    return convertBeatsToFrames((barIndex + 1) * beatsPerBar, this.baseTempoBpm);
  }
}
