import { runStepsNow, type Steps } from '@/jobs/steps';
import type { Clip, Song } from '@/song/model';

import type { FileStore } from './FileStore';
import { GenerationStore } from './GenerationStore';
import type { ParsedDocument } from './parseDocument';
import { SONG_DIRECTORY } from './paths';
import { parseSong, serializeClips, serializeSong } from './songDocument';

/** Serializing this many clips takes about 3 ms on Hermes. */
const MAX_UNPREPARED_CLIP_COUNT = 400;

export interface StoredLibrary {
  songs: Song[];
  damagedSongs: { id: string; reason: 'unreadable' | 'newerVersion' }[];
  /** Those of `songs` whose newest generation is unreadable. */
  revertedSongs: Song[];
}

/** The song documents, and which audio files they refer to. */
export class SongRepository {
  private readonly documents: GenerationStore;
  private readonly savedSongs = new Map<string, Song>();
  /** Null before the first `load`. */
  private unloadedSongIds: string[] | null = null;
  /** Songs for which `load` found a document whose references are unknown. */
  private readonly invalidSongIds = new Set<string>();
  /** Per song, the audio files that only a retained generation refers to. Read on demand. */
  private readonly retainedAudioFileIds = new Map<string, string[]>();
  /** The results of `prepareSave`. They outlast changes that leave a song's clips as they are. */
  private readonly clipsTexts = new WeakMap<Clip[], string>();

  constructor(files: FileStore) {
    this.documents = new GenerationStore(files, SONG_DIRECTORY);
  }

  /** Reads the next `maxSongCount` songs, last edited first. Changes no file. */
  *load(maxSongCount = Infinity): Steps<StoredLibrary> {
    this.unloadedSongIds ??= this.documents.listIds();
    const library: StoredLibrary = { songs: [], damagedSongs: [], revertedSongs: [] };
    for (const id of this.unloadedSongIds.slice(0, maxSongCount)) {
      yield;
      const { document, hasUnreadableGeneration } = yield* this.documents.load(id, (text) =>
        parseSongWithId(text, id),
      );
      if (document.status === 'valid') {
        this.savedSongs.set(id, document.content);
        library.songs.push(document.content);
        if (hasUnreadableGeneration) library.revertedSongs.push(document.content);
      } else {
        library.damagedSongs.push({ id, reason: document.status });
      }
      if (document.status !== 'valid' || hasUnreadableGeneration) this.invalidSongIds.add(id);
      this.unloadedSongIds.shift();
    }
    return library;
  }

  hasUnloadedSongs(): boolean {
    return this.unloadedSongIds?.length !== 0;
  }

  isSaved(song: Song): boolean {
    return this.savedSongs.get(song.id) === song;
  }

  /** True if `save` would take long without `prepareSave`. */
  needsPreparation({ clips }: Song): boolean {
    return clips.length > MAX_UNPREPARED_CLIP_COUNT && !this.clipsTexts.has(clips);
  }

  /** Does the slow part of `save` ahead of it. Changes no file. */
  *prepareSave({ clips }: Song): Steps<void> {
    this.clipsTexts.set(clips, yield* serializeClips(clips));
  }

  save(song: Song): void {
    const previousSong = this.savedSongs.get(song.id);
    const text = serializeSong(song, this.clipsTexts.get(song.clips));
    this.retainedAudioFileIds.delete(song.id);
    // With the edit time as generation number, the file names alone give the Song List's order.
    this.documents.save(song.id, text, Date.parse(song.updatedAt));
    this.savedSongs.set(song.id, song);
    // Unless a deletion failed, `previousSong` is the one retained generation and need not be read.
    if (previousSong && this.documents.getGenerationCount(song.id) === 2) {
      this.setRetainedSongs(song.id, [previousSong]);
    }
  }

  /** Also deletes a damaged song. Leaves the audio files. */
  delete(songId: string): void {
    this.documents.delete(songId);
    this.savedSongs.delete(songId);
    this.invalidSongIds.delete(songId);
    this.retainedAudioFileIds.delete(songId);
  }

  /** True while a document is invalid or not loaded yet, since it could refer to any audio file. */
  hasUnknownReferences(): boolean {
    return this.hasUnloadedSongs() || this.invalidSongIds.size > 0;
  }

  listSongIds(): string[] {
    return this.documents.listIds();
  }

  /** The audio files that any valid generation of the song refers to. */
  listAudioFileIds(songId: string): string[] {
    const savedAudioFiles = this.savedSongs.get(songId)?.audioFiles ?? {};
    return [...Object.keys(savedAudioFiles), ...this.getRetainedAudioFileIds(songId)];
  }

  /**
   * If only the retained generation refers to one of `audioFileIds`, replaces it by saving the
   * song again. Otherwise deleted audio would occupy storage until the song's next edit.
   */
  releaseRetainedAudioFiles(songId: string, audioFileIds: ReadonlySet<string>): void {
    const song = this.savedSongs.get(songId);
    if (!song || !this.getRetainedAudioFileIds(songId).some((id) => audioFileIds.has(id))) return;
    try {
      this.save(song);
    } catch {
      // The files stay referenced. On a full disk the caller must still delete the other ones.
    }
  }

  private getRetainedAudioFileIds(songId: string): string[] {
    return (
      this.retainedAudioFileIds.get(songId) ??
      this.setRetainedSongs(songId, this.readRetainedSongs(songId))
    );
  }

  private readRetainedSongs(songId: string): Song[] {
    return this.documents
      .readRetainedTexts(songId)
      .map((text) => runStepsNow(parseSongWithId(text, songId)))
      .flatMap((document) => (document.status === 'valid' ? [document.content] : []));
  }

  /** Returns the audio files that only `retainedSongs` refer to. */
  private setRetainedSongs(songId: string, retainedSongs: Song[]): string[] {
    const savedAudioFiles = this.savedSongs.get(songId)?.audioFiles ?? {};
    const ids = retainedSongs
      .flatMap((song) => Object.keys(song.audioFiles))
      .filter((id) => !Object.hasOwn(savedAudioFiles, id));
    this.retainedAudioFileIds.set(songId, ids);
    return ids;
  }
}

function* parseSongWithId(text: string, expectedId: string): Steps<ParsedDocument<Song>> {
  const document = yield* parseSong(text);
  const hasOtherId = document.status === 'valid' && document.content.id !== expectedId;
  return hasOtherId ? { status: 'unreadable' } : document;
}
