// A song as a document. On Hermes, one JSON call for 2,000 clips takes a whole display frame, so
// the clips are converted in chunks. The text is the same as that of `serializeDocument`.

import { mapChunks, runStepsNow, type Steps } from '@/jobs/steps';
import type { Clip, Song } from '@/song/model';

import {
  type ParsedDocument,
  parseDocument,
  parseJson,
  parseValue,
  serializeDocument,
} from './parseDocument';
import { clipsSchema, createClipCheck, songSchema } from './songSchema';

/** Each takes about 1 ms. */
const CHUNK_CLIP_COUNT = 128;
const CHUNK_TEXT_LENGTH = 32 * 1024;

const CLIPS_KEY = '"clips"';
/** No string value contains this, because its quotation marks would be escaped. */
const CLIPS_OPENING = `${CLIPS_KEY}:[`;

/** The text between the brackets of the JSON array of `clips`. */
export function* serializeClips(clips: readonly Clip[]): Steps<string> {
  const serializeChunk = (chunk: Clip[]): string => JSON.stringify(chunk).slice(1, -1);
  return (yield* mapChunks(clips, CHUNK_CLIP_COUNT, serializeChunk)).join(',');
}

/** `clipsText` is the result of `serializeClips` for the song's clips. */
export function serializeSong(
  song: Song,
  clipsText = runStepsNow(serializeClips(song.clips)),
): string {
  const text = serializeDocument({ ...song, clips: [] });
  const clipsIndex = text.indexOf(CLIPS_OPENING) + CLIPS_OPENING.length;
  return text.slice(0, clipsIndex) + clipsText + text.slice(clipsIndex);
}

/**
 * Cuts the text where `serializeSong` ends a clip. Returns null if a piece is invalid, which also
 * happens in a valid document with other white space, or with such a boundary inside a string.
 */
function* parseSongInChunks(text: string): Steps<Song | null> {
  const openingIndex = text.indexOf(CLIPS_OPENING);
  const startIndex = openingIndex + CLIPS_OPENING.length;
  const endIndex = text.indexOf('}]', startIndex) + 1;
  if (openingIndex === -1 || endIndex === 0) return null;

  const outerText = text.slice(0, startIndex) + text.slice(endIndex);
  // With a second such key, the array that was cut out may not be the song's.
  if (outerText.indexOf(CLIPS_KEY) !== outerText.lastIndexOf(CLIPS_KEY)) return null;
  const document = parseDocument(outerText, songSchema);
  if (document.status !== 'valid' || document.content.clips.length > 0) return null;
  const song = document.content;
  const checkClip = createClipCheck(song);

  for (let index = startIndex; index < endIndex;) {
    yield;
    const commaIndex = text.indexOf('},{', index + CHUNK_TEXT_LENGTH) + 1;
    const chunkEndIndex = commaIndex > 0 && commaIndex < endIndex ? commaIndex : endIndex;
    const chunkText = `[${text.slice(index, chunkEndIndex)}]`;
    const clips = parseValue(parseJson(chunkText), clipsSchema, chunkText.length);
    if (!clips?.every(checkClip)) return null;
    song.clips = song.clips.concat(clips);
    index = chunkEndIndex + 1;
  }
  return song;
}

export function* parseSong(text: string): Steps<ParsedDocument<Song>> {
  const song = text.length > CHUNK_TEXT_LENGTH ? yield* parseSongInChunks(text) : null;
  return song ? { status: 'valid', content: song } : parseDocument(text, songSchema);
}
