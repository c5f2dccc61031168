import type { Job, JobOptions } from '@/jobs/runJob';
import { UserFacingError } from '@/jobs/UserFacingError';
import { cloneClip, getClipsByIds } from '@/song/clips';
import { getTrackGain } from '@/song/mixing';
import type { Clip, Song, Track } from '@/song/model';
import {
  type BeatRange,
  convertBeatsToFrames,
  convertBeatsToSeconds,
  getClipsBeatRange,
  getSongEndBeat,
} from '@/song/timing';
import { groupClipsByTrack } from '@/song/tracks';
import { MAX_EXPORT_BYTE_COUNT, prepareExportDirectory } from '@/storage/exportDirectories';
import { createSafeFileName } from '@/storage/fileNames';
import type { FileStore } from '@/storage/FileStore';
import { assertFreeSpace } from '@/storage/freeSpace';
import { ZipWriter } from '@/storage/ZipWriter';

import { runReadingJob } from '../wav/runReadingJob';
import { createPlanSource } from './createPlanSource';
import { encodeMixFiles, type MixFile } from './encodeMixFiles';
import { MIX_FORMATS, type MixFormat } from './mixFormats';
import { planTrack } from './planTrack';
import type { RenderContext } from './RenderContext';

export type { MixFormat };

/**
 * `song` is what is heard. `selection`, and `tracks` with one stem per track that has clips, apply
 * the track volumes and ignore mute and solo. All play at the current tempo.
 */
export type MixScope = { song: Song } & (
  { kind: 'song' } | { kind: 'tracks' } | { kind: 'selection'; clipIds: string[] }
);

interface MixResult {
  cachePath: string;
  mimeType: string;
}

/** The content of one audio file. */
interface MixPart {
  name: string;
  clips: Clip[];
}

function getScopeClips(scope: MixScope): Clip[] {
  const { song } = scope;
  return scope.kind === 'selection' ? getClipsByIds(song, scope.clipIds) : song.clips;
}

function getScopeBeatRange({ song, kind }: MixScope, clips: Clip[]): BeatRange {
  if (clips.length === 0) return { startBeat: 0, endBeat: 0 };
  const beatRange = getClipsBeatRange(clips, song.baseTempoBpm);
  return kind === 'selection' ? beatRange : { ...beatRange, startBeat: 0 };
}

/** 0 when the scope has no clips. */
export function getMixDurationSec(scope: MixScope): number {
  const { startBeat, endBeat } = getScopeBeatRange(scope, getScopeClips(scope));
  return convertBeatsToSeconds(endBeat - startBeat, scope.song.tempoBpm);
}

/** Moves the scope's start to beat 0, so that a loop has the same frame count wherever it lies. */
async function extractScopeSong(job: Job, scope: MixScope): Promise<Song> {
  const clips = getScopeClips(scope);
  const { startBeat } = getScopeBeatRange(scope, clips);
  await job.completeWork(0);
  if (startBeat === 0) return { ...scope.song, clips };
  const movedClips: Clip[] = [];
  for (const clip of clips) {
    const movedClip = cloneClip(clip);
    movedClip.startBeat -= startBeat;
    movedClips.push(movedClip);
    await job.completeWork(0);
  }
  return { ...scope.song, clips: movedClips };
}

function listStems(song: Song): MixPart[] {
  const clipsByTrack = groupClipsByTrack(song, song.clips);
  return song.tracks
    .map((track, index) => ({
      // The number keeps the stems in order, and apart when their tracks have the same name.
      name: `${track.index + 1} ${track.name}`,
      clips: clipsByTrack[index],
    }))
    .filter((part) => part.clips.length > 0);
}

function assertOutputFits(files: FileStore, partByteCount: number, partCount: number): void {
  if (partByteCount * partCount > MAX_EXPORT_BYTE_COUNT) {
    throw new UserFacingError(
      `partCount ${partCount} times partByteCount ${partByteCount} exceeds ${MAX_EXPORT_BYTE_COUNT}`,
      'The file would be larger than 4 GB. Choose M4A or a shorter selection.',
    );
  }
  // While stems move into their zip file, one of them exists twice.
  assertFreeSpace(files, partByteCount * (partCount > 1 ? partCount + 1 : 1));
}

/** Completes as much work as the files have frames. */
async function moveIntoZip(
  files: FileStore,
  job: Job,
  mixFiles: MixFile[],
  zipPath: string,
  framesPerByte: number,
): Promise<void> {
  const zipWriter = new ZipWriter(files, zipPath);
  try {
    for (const { cachePath } of mixFiles) {
      const entryName = cachePath.slice(cachePath.lastIndexOf('/') + 1);
      for (const byteCount of zipWriter.addFile(entryName, files, cachePath)) {
        await job.completeWork(byteCount * framesPerByte);
      }
      files.delete(cachePath);
    }
    zipWriter.finish();
  } finally {
    zipWriter.close();
  }
}

/** Writes one file, named after the song, into a new directory of the cache. A failure leaves none. */
export function renderMix(
  context: RenderContext,
  scope: MixScope,
  format: MixFormat,
  options: JobOptions,
): Promise<MixResult> {
  const { kind } = scope;
  const { cacheFiles } = context;
  const { mimeType, bytesPerFrame } = MIX_FORMATS[format];
  const getVolume = (track: Track): number =>
    kind === 'song' ? getTrackGain(track, scope.song.tracks) : track.volume;

  return runReadingJob(context.documentFiles, options, async (job, reader) => {
    const song = await extractScopeSong(job, scope);
    const endBeat = getSongEndBeat(song);
    const sourceFrameCount = convertBeatsToFrames(endBeat, song.baseTempoBpm);
    if (sourceFrameCount === 0) {
      throw new UserFacingError(`Scope "${kind}" has no frames`, 'There is nothing to mix down.');
    }
    const ratio = Math.max(1, convertBeatsToFrames(endBeat, song.tempoBpm)) / sourceFrameCount;
    const partByteCount = sourceFrameCount * ratio * bytesPerFrame;
    const parts = kind === 'tracks' ? listStems(song) : [{ name: song.name, clips: song.clips }];
    const directoryPath = prepareExportDirectory(cacheFiles, context.createId());
    assertOutputFits(cacheFiles, partByteCount, parts.length);

    const getPath = (name: string, extension: string): string =>
      `${directoryPath}/${createSafeFileName(name, extension)}`;
    const range = { startFrame: 0, endFrame: sourceFrameCount };
    const mixFiles: MixFile[] = [];
    for (const part of parts) {
      await job.completeWork(0);
      const source = createPlanSource(planTrack(song, part.clips, range, getVolume), reader);
      mixFiles.push({ cachePath: getPath(part.name, format), source });
    }
    await job.completeWork(0);

    try {
      if (kind === 'tracks') job.addWork(sourceFrameCount * parts.length);
      await encodeMixFiles(context, job, mixFiles, format, ratio);
      if (kind !== 'tracks') return { cachePath: mixFiles[0].cachePath, mimeType };
      const zipPath = getPath(song.name, 'zip');
      await moveIntoZip(cacheFiles, job, mixFiles, zipPath, sourceFrameCount / partByteCount);
      return { cachePath: zipPath, mimeType: 'application/zip' };
    } catch (error) {
      cacheFiles.delete(directoryPath);
      throw error;
    }
  });
}
