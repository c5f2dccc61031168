import type { AudioEngine } from '@/audio/AudioEngine';
import { runJob } from '@/jobs/runJob';
import { runStepsInJob } from '@/jobs/steps';
import type { Services } from '@/services/Services';
import type { Song } from '@/song/model';
import { AudioCleaner } from '@/storage/AudioCleaner';
import { SettingsRepository } from '@/storage/SettingsRepository';
import { SongRepository } from '@/storage/SongRepository';

import { showNotice } from '../notices/noticeSlice';
import { selectSessionAudioFileIds } from '../selectSessionAudioFileIds';
import type { AppStore, RootState } from '../types';
import { findChangedSongIds, findReleasedAudioFileIds } from './libraryChanges';

/** The first change is saved at once; a stream of changes, as from a slider, at this interval. */
const MIN_SAVE_INTERVAL_MS = 400;

const SAVE_FAILED_MESSAGE =
  'Couldn’t save your changes. Free up some storage and Riffspool will try again.';

/** Keeps the document directory in step with the store. */
export class Persistence {
  readonly songRepository: SongRepository;
  readonly settingsRepository: SettingsRepository;
  private readonly audioCleaner: AudioCleaner;
  private store!: AppStore;
  private trackedState!: RootState;

  /** Songs to write, or to delete if they have left the library. */
  private readonly unsavedSongIds = new Set<string>();
  private hasUnsavedSettings = false;
  private saveWaiters: { songId: string; resolve: () => void }[] = [];
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private preparation: Promise<void> | null = null;
  private lastSaveTimeMs = -Infinity;
  private isFailing = false;
  private isForeground = true;
  private cleanup: Promise<void> = Promise.resolve();

  constructor(
    private readonly services: Services,
    engine: AudioEngine,
  ) {
    const files = services.documentFiles;
    this.songRepository = new SongRepository(files);
    this.settingsRepository = new SettingsRepository(files);
    this.audioCleaner = new AudioCleaner(files, this.songRepository, () => engine.closeFiles());
  }

  attach(store: AppStore): void {
    this.store = store;
    this.trackedState = store.getState();
    store.subscribe(() => {
      if (this.trackChanges()) this.scheduleSave();
    });
    // Returning to the foreground retries a failed save, since the user may have freed storage.
    this.services.subscribeToForeground((isForeground) => {
      this.isForeground = isForeground;
      this.saveChanges();
    });
  }

  /**
   * Saves now. Resolves once the song's state is on disk or the song is deleted, which after a
   * failed write takes until a later save succeeds.
   */
  waitUntilSaved(songId: string): Promise<void> {
    return new Promise((resolve) => {
      this.saveWaiters.push({ songId, resolve });
      void this.saveInSlices();
    });
  }

  /** Saves now. Resolves once that has ended and unreferenced audio is deleted. */
  async flush(): Promise<void> {
    await this.saveInSlices();
    await this.cleanup;
  }

  /** Reports a stored file that may have no reference, such as the result of a discarded job. */
  releaseAudioFile(audioFileId: string): void {
    this.audioCleaner.addCandidate(audioFileId);
  }

  /** Checks every stored audio file, not only those that lost a reference in this session. */
  deleteUnreferencedAudio(): Promise<void> {
    this.audioCleaner.requestScan();
    return this.flush();
  }

  /** Returns whether there is a new reason to save or to clean up. */
  private trackChanges(): boolean {
    const previous = this.trackedState;
    const state = this.store.getState();
    this.trackedState = state;

    for (const songId of findChangedSongIds(previous.library, state.library)) {
      const song = state.library.songs[songId];
      if (!song || !this.songRepository.isSaved(song)) this.unsavedSongIds.add(songId);
      for (const id of findReleasedAudioFileIds(previous.library.songs[songId], song)) {
        this.releaseAudioFile(id);
      }
    }
    if (state.settings !== previous.settings) this.hasUnsavedSettings = true;

    return (
      state.library !== previous.library ||
      state.settings !== previous.settings ||
      state.history !== previous.history ||
      state.clipboard !== previous.clipboard ||
      (state.job === null && previous.job !== null)
    );
  }

  private scheduleSave(): void {
    // Timers can stop in the background.
    if (!this.isForeground) {
      this.saveChanges();
      return;
    }
    const delayMs = this.lastSaveTimeMs + MIN_SAVE_INTERVAL_MS - performance.now();
    this.saveTimer ??= setTimeout(() => void this.saveInSlices(), Math.max(0, delayMs));
  }

  /** Saves before it returns, unless the app is in the foreground and a song needs preparation. */
  private async saveInSlices(): Promise<void> {
    this.trackChanges();
    const songs = [...this.unsavedSongIds]
      .map((songId) => this.trackedState.library.songs[songId])
      .filter((song) => song && this.songRepository.needsPreparation(song));
    if (this.isForeground && songs.length > 0) {
      this.preparation ??= this.prepareSaves(songs);
      await this.preparation;
    }
    this.saveChanges();
  }

  private async prepareSaves(songs: Song[]): Promise<void> {
    await runJob({}, async (job) => {
      for (const song of songs) await runStepsInJob(this.songRepository.prepareSave(song), job);
    });
    this.preparation = null;
  }

  private saveChanges(): void {
    if (this.saveTimer !== undefined) clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    this.trackChanges();

    if (this.hasUnsavedChanges()) {
      this.lastSaveTimeMs = performance.now();
      for (const songId of this.unsavedSongIds) this.saveSong(songId);
      if (this.hasUnsavedSettings) this.saveSettings();
    }
    this.resolveSaveWaiters();
    this.cleanup = this.cleanup.then(() => this.cleanUpAudio());
    this.reportFailure();
  }

  private hasUnsavedChanges(): boolean {
    return this.unsavedSongIds.size > 0 || this.hasUnsavedSettings;
  }

  private saveSong(songId: string): void {
    const song = this.trackedState.library.songs[songId];
    try {
      if (song) this.songRepository.save(song);
      else this.songRepository.delete(songId);
      this.unsavedSongIds.delete(songId);
    } catch {
      // The song stays unsaved: `reportFailure` tells the user, and the next save tries again.
    }
  }

  private saveSettings(): void {
    try {
      this.settingsRepository.save(this.trackedState.settings);
      this.hasUnsavedSettings = false;
    } catch {
      // Handled like a song that stays unsaved.
    }
  }

  private resolveSaveWaiters(): void {
    const waiters = this.saveWaiters;
    this.saveWaiters = waiters.filter(({ songId }) => this.unsavedSongIds.has(songId));
    for (const { songId, resolve } of waiters) if (!this.unsavedSongIds.has(songId)) resolve();
  }

  /** Shows one notice for a series of failed saves. */
  private reportFailure(): void {
    const wasFailing = this.isFailing;
    this.isFailing = this.hasUnsavedChanges();
    if (this.isFailing && !wasFailing) {
      this.store.dispatch(showNotice({ message: SAVE_FAILED_MESSAGE, tone: 'error' }));
    }
  }

  private async cleanUpAudio(): Promise<void> {
    const state = this.store.getState();
    if (state.job !== null || !this.audioCleaner.canRun()) return;
    await this.audioCleaner.deleteUnreferencedFiles({
      songs: Object.values(state.library.songs),
      sessionAudioFileIds: selectSessionAudioFileIds(state),
    });
  }
}
