import type { FrameRange } from '@/song/timing';

/** From `streamFrame` on, the song plays from `songFrame`, which lies inside `loop` if set. */
export interface PathSection {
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

export function containsFrame(range: FrameRange, frame: number): boolean {
  return frame >= range.startFrame && frame < range.endFrame;
}

export function getRangeLength(range: FrameRange): number {
  return range.endFrame - range.startFrame;
}

export function isSameRange(first: FrameRange | null, second: FrameRange | null): boolean {
  return first?.startFrame === second?.startFrame && first?.endFrame === second?.endFrame;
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
