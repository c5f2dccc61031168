import type { FrameRange } from '@/song/timing';
import type { FileStore } from '@/storage/FileStore';

import {
  containsFrame,
  getRangeLength,
  type PathSegment,
  type SongPath,
} from '../playback/SongPath';
import { getFileFrameCount } from '../wav/storedWav';
import { type FinishedRecording, finishRecording } from './finishRecording';
import { appendDescriptor, getPartFileId, type RecordingDescriptor } from './recordingDescriptor';
import { RecordingPart } from './RecordingPart';

/** The stream frames from `streamFrame` on went into `part`, until the next entry. */
interface PartEntry {
  streamFrame: number;
  part: RecordingPart;
}

/** Writes a stream to the song frames that were heard, and keeps the descriptor ahead of it. */
export class RecordingWriter {
  readonly parts: RecordingPart[] = [];
  private readonly entries: PartEntry[] = [];

  constructor(
    private readonly files: FileStore,
    private readonly path: SongPath,
    readonly descriptor: RecordingDescriptor,
  ) {}

  /** Writes the samples up to the next wrap, jump or end of a part. Returns their number. */
  writeRun(streamFrame: number, samples: Float32Array): number {
    const segment = this.path.getSegment(streamFrame);
    const part = this.findPart(segment.songFrame) ?? this.createPart(segment);
    if (part !== this.entries.at(-1)?.part) this.entries.push({ streamFrame, part });

    const partDescriptor = this.descriptor.parts[this.parts.indexOf(part)];
    const fileFrame = segment.songFrame - part.span.startFrame;
    if (fileFrame < partDescriptor.startFrame) {
      partDescriptor.startFrame = fileFrame;
      appendDescriptor(this.files, this.descriptor);
    }
    const frameCount = Math.min(segment.frameCount, part.span.endFrame - segment.songFrame);
    const run = samples.subarray(0, frameCount);
    part.add(segment.songFrame, run);
    return run.length;
  }

  /** True when `streamFrame` does not follow the frame before it in the same file. */
  isSplice(streamFrame: number): boolean {
    const span = this.entries.at(-1)?.part.span;
    if (!span) return false;
    const followingFrame = this.path.getSegment(streamFrame - 1).songFrame + 1;
    const expectedFrame = followingFrame === span.endFrame ? span.startFrame : followingFrame;
    return this.path.getSegment(streamFrame).songFrame !== expectedFrame;
  }

  /** Takes back samples that were written from `streamFrame` on. */
  subtract(streamFrame: number, samples: Float32Array): void {
    this.visitRuns(streamFrame, streamFrame + samples.length, (part, segment) => {
      const offset = segment.streamFrame - streamFrame;
      part.subtract(segment.songFrame, samples.subarray(offset, offset + segment.frameCount));
    });
  }

  /** Ends the recording at stream frame `endFrame`, which may lie beyond the written frames. */
  finish(endFrame: number): FinishedRecording {
    const ranges = new Map<RecordingPart, FrameRange>();
    this.visitRuns(-Infinity, endFrame, (part, { songFrame, frameCount }) => {
      if (!containsFrame(part.span, songFrame)) return;
      const range = ranges.get(part) ?? { startFrame: songFrame, endFrame: songFrame };
      range.startFrame = Math.min(range.startFrame, songFrame);
      range.endFrame = Math.max(range.endFrame, songFrame + frameCount);
      ranges.set(part, range);
    });
    this.parts.forEach((part, index) => {
      const { span } = part;
      const range = ranges.get(part) ?? { startFrame: span.startFrame, endFrame: span.startFrame };
      Object.assign(this.descriptor.parts[index], {
        startFrame: range.startFrame - span.startFrame,
        endFrame: Math.min(range.endFrame, span.endFrame) - span.startFrame,
      });
    });
    this.close();
    if (this.parts.length > 0) appendDescriptor(this.files, this.descriptor);

    const recording = finishRecording(this.files, this.descriptor);
    for (const file of recording.audioFiles) {
      this.parts.find((part) => part.fileId === file.id)?.savePeaks(getFileFrameCount(file));
    }
    return recording;
  }

  close(): void {
    this.parts.forEach((part) => part.close());
  }

  /** Staying in the current part keeps the audio free of joints. */
  private findPart(songFrame: number): RecordingPart | undefined {
    const candidates = [this.entries.at(-1)?.part, ...this.parts];
    return candidates.find((part) => part && containsFrame(part.span, songFrame));
  }

  /** A recording can start just before the loop that it turns on takes effect. */
  private findLoop({ songFrame, loop }: PathSegment): FrameRange | null {
    const loops = this.descriptor.kind === 'overdub' ? [loop, this.path.getLastSection().loop] : [];
    return loops.find((range) => range && containsFrame(range, songFrame)) ?? null;
  }

  private createPart(segment: PathSegment): RecordingPart {
    const { descriptor, parts } = this;
    const { songFrame } = segment;
    const loop = this.findLoop(segment);
    const span = loop ?? { startFrame: songFrame, endFrame: Infinity };
    const startFrame = songFrame - span.startFrame;
    if (parts.length === 0) descriptor.entryFrame = startFrame;
    descriptor.parts[parts.length] = {
      songFrame: span.startFrame,
      spanFrameCount: loop ? getRangeLength(loop) : null,
      startFrame,
      endFrame: null,
    };
    // The descriptor comes first: it is what protects the audio file from cleanup.
    appendDescriptor(this.files, descriptor);
    const fileId = getPartFileId(descriptor.id, parts.length);
    const part = new RecordingPart(this.files, fileId, span, songFrame);
    parts.push(part);
    return part;
  }

  private visitRuns(
    startFrame: number,
    endFrame: number,
    visit: (part: RecordingPart, segment: PathSegment) => void,
  ): void {
    this.entries.forEach(({ streamFrame, part }, index) => {
      const entryEndFrame = this.entries[index + 1]?.streamFrame ?? Infinity;
      this.path
        .getSegments(Math.max(startFrame, streamFrame), Math.min(endFrame, entryEndFrame))
        .forEach((segment) => visit(part, segment));
    });
  }
}
