// A descriptor holds what turns a recording's audio files into clips. Each change appends the whole
// descriptor as one line of JSON, so an interrupted write leaves the previous line in force.

import { strToU8 } from 'fflate';
import { z } from 'zod';

import { TIME_SIGNATURES } from '@/song/model';
import type { FileStore } from '@/storage/FileStore';
import { getRecordingDescriptorPath } from '@/storage/paths';

const frameSchema = z.int().nonnegative();

const partSchema = z.object({
  /** The song frame of the file's first frame. */
  songFrame: frameSchema,
  /** The song frames that the file can hold; null if it can grow without limit. */
  spanFrameCount: frameSchema.nullable(),
  /** The earliest recorded frame of the file. */
  startFrame: frameSchema,
  /** The end of the recorded frames; null while the file's size gives it. */
  endFrame: frameSchema.nullable(),
});

const descriptorSchema = z.object({
  formatVersion: z.literal(1),
  id: z.string(),
  songId: z.string(),
  trackId: z.string(),
  kind: z.enum(['firstLoop', 'overdub', 'linear']),
  baseTempoBpm: z.number().positive(),
  timeSignature: z.enum(TIME_SIGNATURES),
  /** What the length decides: it is rounded to whole beats, sets the tempo, or is just kept. */
  lengthRule: z.enum(['beats', 'tempo', 'exact']),
  /** The frame of the first part's file at which the recording began. */
  entryFrame: frameSchema,
  /** The input just before the recording began, faded in. It leads a loop back into its start. */
  preRoll: z.array(z.number()),
  /** True once the boundary fades are in the files, so that they are not applied twice. */
  areFadesApplied: z.boolean(),
  parts: z.array(partSchema),
});

export type PartDescriptor = z.infer<typeof partSchema>;
export type RecordingDescriptor = z.infer<typeof descriptorSchema>;

export function getPartFileId(recordingId: string, partIndex: number): string {
  return `${recordingId}-${partIndex}`;
}

export function appendDescriptor(files: FileStore, descriptor: RecordingDescriptor): void {
  const handle = files.open(getRecordingDescriptorPath(descriptor.id), 'write');
  try {
    handle.write(handle.getByteCount(), strToU8(`\n${JSON.stringify(descriptor)}`));
  } finally {
    handle.close();
  }
}

function parseLine(line: string): RecordingDescriptor | null {
  try {
    return descriptorSchema.parse(JSON.parse(line));
  } catch {
    return null;
  }
}

/** Returns null if the file has no valid line. */
export function readDescriptor(files: FileStore, recordingId: string): RecordingDescriptor | null {
  const lines = files.readText(getRecordingDescriptorPath(recordingId)).split('\n');
  return lines.map(parseLine).findLast((descriptor) => descriptor !== null) ?? null;
}
