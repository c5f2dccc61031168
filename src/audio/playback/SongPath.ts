import type { FrameRange } from '@/song/timing';

/** From `streamFrame` on, the song plays from `songFrame`, which lies inside `loop` if set. */
interface PathSection {
  streamFrame: number;
  songFrame: number;
  loop: FrameRange | null;
  /** True when the audio on both sides of `streamFrame` is unrelated and needs fades. */
  isJump: boolean;
}

/** Consecutive song frames, up to the next loop wrap or section. */
export interface PathSegment {
  streamFrame: number;
  songFrame: number;
  frameCount: number;
  loop: FrameRange | null;
}

/** From `streamFrame` on, the song frames that were also played `delayFrameCount` earlier. */
export interface PathRepeat {
  streamFrame: number;
  frameCount: number;
  delayFrameCount: number;
}

export function containsFrame(range: FrameRange, frame: number): boolean {
  return frame >= range.startFrame && frame < range.endFrame;
}

export function getRangeLength(range: FrameRange): number {
  return range.endFrame - range.startFrame;
}

export function isSameRange(first: FrameRange | null, second: FrameRange | null): boolean {
  return first?.startFrame === second?.startFrame && first?.endFrame === second?.endFrame;
}

function getSongEndFrame(segment: PathSegment): number {
  return segment.songFrame + segment.frameCount;
}

/**
 * The route of playback through the song: it maps stream frames, which only increase, to song
 * frames, which wrap and jump. Stream frames before the first section extend it backwards.
 */
export class SongPath {
  /** Increases with every change, after which queued audio is stale. */
  version = 0;
  private sections: PathSection[];

  constructor(firstSection: PathSection) {
    this.sections = [firstSection];
  }

  getLastSection(): PathSection {
    return this.sections[this.sections.length - 1];
  }

  /** Replaces everything from `section.streamFrame` on. */
  addSection(section: PathSection): void {
    this.removeSectionsAfter(section.streamFrame);
    this.sections.push(section);
  }

  removeSectionsAfter(streamFrame: number): void {
    this.sections = this.sections.slice(0, this.findSectionIndex(streamFrame) + 1);
    this.version++;
  }

  getSegment(streamFrame: number): PathSegment {
    const index = this.findSectionIndex(streamFrame);
    const section = this.sections[index];
    const { loop } = section;
    let songFrame = section.songFrame + streamFrame - section.streamFrame;
    let frameCount = (this.sections[index + 1]?.streamFrame ?? Infinity) - streamFrame;
    if (loop) {
      if (songFrame >= loop.endFrame) {
        songFrame = loop.startFrame + ((songFrame - loop.endFrame) % getRangeLength(loop));
      }
      frameCount = Math.min(frameCount, loop.endFrame - songFrame);
    }
    return { streamFrame, songFrame, frameCount, loop };
  }

  /** The segments that cover the stream frames from `startFrame` up to `endFrame` exactly. */
  getSegments(startFrame: number, endFrame: number): PathSegment[] {
    const segments: PathSegment[] = [];
    for (let frame = startFrame; frame < endFrame;) {
      const segment = this.getSegment(frame);
      segment.frameCount = Math.min(segment.frameCount, endFrame - frame);
      segments.push(segment);
      frame += segment.frameCount;
    }
    return segments;
  }

  /** The repeats from `startFrame` up to `endFrame` of what was played from `sinceFrame` on. */
  findRepeats(startFrame: number, endFrame: number, sinceFrame: number): PathRepeat[] {
    const repeats: PathRepeat[] = [];
    for (const later of this.getSegments(startFrame, endFrame)) {
      for (const earlier of this.getSegments(sinceFrame, later.streamFrame)) {
        const songFrame = Math.max(earlier.songFrame, later.songFrame);
        const frameCount = Math.min(getSongEndFrame(earlier), getSongEndFrame(later)) - songFrame;
        if (frameCount <= 0) continue;
        const streamFrame = later.streamFrame + songFrame - later.songFrame;
        const earlierFrame = earlier.streamFrame + songFrame - earlier.songFrame;
        repeats.push({ streamFrame, frameCount, delayFrameCount: streamFrame - earlierFrame });
      }
    }
    return repeats;
  }

  getJumpFrames(startFrame: number, endFrame: number): number[] {
    const sections = this.sections.slice(this.findSectionIndex(startFrame));
    return sections
      .filter(({ isJump, streamFrame }) => isJump && streamFrame < endFrame)
      .map(({ streamFrame }) => streamFrame);
  }

  private findSectionIndex(streamFrame: number): number {
    let index = this.sections.length - 1;
    while (index > 0 && this.sections[index].streamFrame > streamFrame) index--;
    return index;
  }
}
