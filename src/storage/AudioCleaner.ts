import { type Job, runJob } from '@/jobs/runJob';
import type { Song } from '@/song/model';

import { deleteAudioFile, listAudioFileIds, listRecordingIds } from './audioFiles';
import type { FileStore } from './FileStore';
import type { SongRepository } from './SongRepository';

/**
 * Everything in memory that refers to audio, at one instant at which no job runs. A file that
 * nothing refers to at that instant cannot be referred to later.
 */
interface AudioReferences {
  songs: readonly Song[];
  /** Held by the history or the clipboard. */
  sessionAudioFileIds: ReadonlySet<string>;
}

/** Deletes audio files and their peaks once nothing in memory or on disk refers to them. */
export class AudioCleaner {
  private candidateIds = new Set<string>();
  private isScanPending = false;

  constructor(
    private readonly files: FileStore,
    private readonly repository: SongRepository,
    /** Closes open handles of audio files. */
    private readonly closeFiles: () => void,
  ) {}

  /** Reports a file that has lost a reference. */
  addCandidate(audioFileId: string): void {
    this.candidateIds.add(audioFileId);
  }

  /** Makes every stored file a candidate of the next run. */
  requestScan(): void {
    this.isScanPending = true;
  }

  canRun(): boolean {
    const hasCandidates = this.isScanPending || this.candidateIds.size > 0;
    return hasCandidates && !this.repository.hasUnknownReferences();
  }

  /** Never rejects: after an I/O error the remaining candidates wait for the next run. */
  async deleteUnreferencedFiles(references: AudioReferences): Promise<void> {
    if (!this.canRun()) return;
    const ids = this.candidateIds;
    this.candidateIds = new Set();
    try {
      await runJob({}, async (job) => {
        this.addScannedIds(ids);
        this.deferSessionIds(ids, references.sessionAudioFileIds);
        await removeSongIds(ids, references.songs, job);
        await this.deferStoredIds(ids, job);
        await this.deleteFiles(ids, job);
      });
    } catch {
      ids.forEach((id) => this.candidateIds.add(id));
    }
  }

  private addScannedIds(ids: Set<string>): void {
    if (!this.isScanPending) return;
    for (const id of listAudioFileIds(this.files)) ids.add(id);
    this.isScanPending = false;
  }

  private deferSessionIds(ids: Set<string>, sessionAudioFileIds: ReadonlySet<string>): void {
    for (const id of sessionAudioFileIds) this.deferId(ids, id);
    for (const recordingId of listRecordingIds(this.files)) {
      for (const id of ids) if (id.startsWith(recordingId)) this.deferId(ids, id);
    }
  }

  private async deferStoredIds(ids: Set<string>, job: Job): Promise<void> {
    for (const songId of this.repository.listSongIds()) {
      if (ids.size === 0) return;
      this.repository.releaseRetainedAudioFiles(songId, ids);
      for (const id of this.repository.listAudioFileIds(songId)) this.deferId(ids, id);
      await job.completeWork(0);
    }
  }

  private async deleteFiles(ids: Set<string>, job: Job): Promise<void> {
    if (ids.size > 0) this.closeFiles();
    for (const id of ids) {
      deleteAudioFile(this.files, id);
      ids.delete(id);
      await job.completeWork(0);
    }
  }

  /** Moves `id`, if it is in `ids`, to the next run. */
  private deferId(ids: Set<string>, id: string): void {
    if (ids.delete(id)) this.candidateIds.add(id);
  }
}

/** These files become candidates again when they leave their song. */
async function removeSongIds(ids: Set<string>, songs: readonly Song[], job: Job): Promise<void> {
  for (const song of songs) {
    if (ids.size === 0) return;
    for (const id of Object.keys(song.audioFiles)) ids.delete(id);
    await job.completeWork(0);
  }
}
