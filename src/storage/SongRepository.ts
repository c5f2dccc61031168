import type { Song } from '@/song/model';

import type { FileStore } from './FileStore';
import { GenerationStore } from './GenerationStore';
import { type ParsedDocument, parseDocument, serializeDocument } from './parseDocument';
import { SONG_DIRECTORY } from './paths';
import { songSchema } from './songSchema';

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

  constructor(files: FileStore) {
    this.documents = new GenerationStore(files, SONG_DIRECTORY);
  }

  /** Reads the next `maxSongCount` songs, last edited first. Changes no file. */
  load(maxSongCount = Infinity): StoredLibrary {
    this.unloadedSongIds ??= this.documents.listIds();
    const library: StoredLibrary = { songs: [], damagedSongs: [], revertedSongs: [] };
    for (const id of this.unloadedSongIds.splice(0, maxSongCount)) {
      const { document, hasUnreadableGeneration } = this.documents.load(id, (text) =>
        parseSong(text, id),
      );
      if (document.status === 'valid') {
        this.savedSongs.set(id, document.content);
        library.songs.push(document.content);
        if (hasUnreadableGeneration) library.revertedSongs.push(document.content);
      } else {
        library.damagedSongs.push({ id, reason: document.status });
      }
      if (document.status !== 'valid' || hasUnreadableGeneration) this.invalidSongIds.add(id);
    }
    return library;
  }

  hasUnloadedSongs(): boolean {
    return this.unloadedSongIds?.length !== 0;
  }

  isSaved(song: Song): boolean {
    return this.savedSongs.get(song.id) === song;
  }

  save(song: Song): void {
    this.retainedAudioFileIds.delete(song.id);
    // With the edit time as generation number, the file names alone give the Song List's order.
    this.documents.save(song.id, serializeDocument(song), Date.parse(song.updatedAt));
    this.savedSongs.set(song.id, song);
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
    let ids = this.retainedAudioFileIds.get(songId);
    if (!ids) {
      const savedIds = new Set(Object.keys(this.savedSongs.get(songId)?.audioFiles ?? {}));
      ids = this.documents
        .readRetainedTexts(songId)
        .map((text) => parseSong(text, songId))
        .flatMap((document) =>
          document.status === 'valid' ? Object.keys(document.content.audioFiles) : [],
        )
        .filter((id) => !savedIds.has(id));
      this.retainedAudioFileIds.set(songId, ids);
    }
    return ids;
  }
}

function parseSong(text: string, expectedId: string): ParsedDocument<Song> {
  const document = parseDocument(text, songSchema);
  const hasOtherId = document.status === 'valid' && document.content.id !== expectedId;
  return hasOtherId ? { status: 'unreadable' } : document;
}
