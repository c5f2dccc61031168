import * as fc from 'fast-check';

import { runStepsNow } from '@/jobs/steps';

import { createTestSong } from '../../test/support/createTestSong';
import { parseDocument, serializeDocument } from './parseDocument';
import { parseSong, serializeSong } from './songDocument';
import { songSchema } from './songSchema';

const largeSong = createTestSong(
  Array.from({ length: 400 }, (_, index) => ({ startBeat: index / 3, trackIndex: index % 8 })),
);

const parseText = (text) => runStepsNow(parseSong(text));

function changeLastClip(changes) {
  const lastClip = { ...largeSong.clips.at(-1), ...changes };
  return { ...largeSong, clips: [...largeSong.clips.slice(0, -1), lastClip] };
}

describe('serializeSong', () => {
  it.each([
    ['no clips', createTestSong()],
    ['many clips', largeSong],
    ['a name that looks like JSON', { ...largeSong, name: '"clips":[]' }],
  ])('writes the text of serializeDocument for a song with %s', (_title, song) => {
    expect(serializeSong(song)).toBe(serializeDocument(song));
  });
});

describe('parseSong', () => {
  it('reads a large song in several steps', () => {
    expect([...parseSong(serializeSong(largeSong))].length).toBeGreaterThan(2);
  });

  it.each([
    ['many clips', largeSong],
    ['a name that looks like JSON', { ...largeSong, name: '"clips":[{}]' }],
    ['the end of an array in a clip id', changeLastClip({ id: '}]' })],
    [
      'a clip boundary in each clip id',
      { ...largeSong, clips: largeSong.clips.map((clip) => ({ ...clip, id: `${clip.id}},{` })) },
    ],
  ])('reads a song with %s', (_title, song) => {
    expect(parseText(serializeSong(song))).toEqual({ status: 'valid', content: song });
  });

  it('reads an indented document', () => {
    const text = JSON.stringify(JSON.parse(serializeSong(largeSong)), null, 2);
    expect(parseText(text)).toEqual({ status: 'valid', content: largeSong });
  });

  it('drops an unknown field of a clip', () => {
    const text = serializeSong(changeLastClip({ color: 'red' }));
    expect(parseText(text)).toEqual({ status: 'valid', content: largeSong });
  });

  it.each([
    ['the id of the first clip', { id: largeSong.clips[0].id }],
    ['an unknown track', { trackId: 'unknown' }],
    ['an unknown file', { audioFileId: 'unknown' }],
    ['a negative gain', { gain: -1 }],
  ])('refuses a large song whose last clip has %s', (_title, changes) => {
    expect(parseText(serializeSong(changeLastClip(changes)))).toEqual({ status: 'unreadable' });
  });

  it.each([
    ['a repeated key', (text) => `${text.slice(0, -2)},"clips":[]}}`],
    [
      'an unknown field',
      () =>
        JSON.stringify({
          unknown: { clips: largeSong.clips },
          formatVersion: 1,
          content: { ...largeSong, clips: [] },
        }),
    ],
  ])('agrees with parseDocument if %s holds other clips', (_title, changeText) => {
    const text = changeText(serializeSong(largeSong));
    expect(parseText(text)).toEqual(parseDocument(text, songSchema));
  });

  it('reports a newer formatVersion of a large song', () => {
    const text = JSON.stringify({ formatVersion: 2, content: largeSong });
    expect(parseText(text)).toEqual({ status: 'newerVersion' });
  });

  it('agrees with parseDocument on a mutated large song', () => {
    const text = serializeSong(largeSong);
    const boundaryIndexes = [...text.matchAll(/},{|}]|:\[/g)].map((match) => match.index);
    const index = fc.oneof(fc.nat(text.length), fc.constantFrom(...boundaryIndexes));
    const insertion = fc.constantFrom('', ' ', '1', '"', ',', '}]', '},{', '"clips":[');
    fc.assert(
      fc.property(index, fc.nat(3), insertion, (startIndex, deletedLength, insertedText) => {
        const mutatedText =
          text.slice(0, startIndex) + insertedText + text.slice(startIndex + deletedLength);
        expect(JSON.stringify(parseText(mutatedText))).toBe(
          JSON.stringify(parseDocument(mutatedText, songSchema)),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
