import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';

import { MAX_NAME_LENGTH, MAX_TEMPO_BPM, MIN_TEMPO_BPM, TIME_SIGNATURES } from './model';

/** One grapheme cluster can be arbitrarily long. The longest emoji has 15 UTF-16 code units. */
const MAX_NAME_CODE_UNIT_COUNT = 15 * MAX_NAME_LENGTH;
const TEMPO_MESSAGE = `Choose a tempo from ${MIN_TEMPO_BPM} to ${MAX_TEMPO_BPM} BPM.`;

/** A song or track name. Its length is counted in grapheme clusters, so an emoji counts once. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    (name) => name.length <= MAX_NAME_CODE_UNIT_COUNT && countGraphemes(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

export const tempoSchema = z
  .number(TEMPO_MESSAGE)
  .min(MIN_TEMPO_BPM, TEMPO_MESSAGE)
  .max(MAX_TEMPO_BPM, TEMPO_MESSAGE);

export const newSongSchema = z.object({
  name: nameSchema,
  tempoBpm: tempoSchema,
  timeSignature: z.enum(TIME_SIGNATURES),
});
