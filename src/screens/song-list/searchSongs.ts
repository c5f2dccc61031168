import type { Song } from '@/song/model';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();
}

/** The songs whose name contains every word of `query`, ignoring case and accents. */
export function searchSongs(songs: Song[], query: string): Song[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return songs;
  return songs.filter((song) => {
    const name = normalizeText(song.name);
    return words.every((word) => name.includes(word));
  });
}
