import * as z from 'zod';

export const FORMAT_VERSION = 1;

/** `safeParse` collects one issue per invalid field, so a longer text is validated first. */
const MAX_UNCHECKED_TEXT_LENGTH = 256 * 1024;

export type ParsedDocument<Content> =
  { status: 'valid'; content: Content } | { status: 'unreadable' } | { status: 'newerVersion' };

const envelopeSchema = z.object({
  formatVersion: z.int().min(1),
  content: z.unknown().optional(),
});

export function serializeDocument(content: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, content });
}

export function parseDocument<Content>(
  text: string,
  contentSchema: z.ZodType<Content>,
): ParsedDocument<Content> {
  // Generating code for two fields would cost more at launch than it saves.
  const envelope = envelopeSchema.safeParse(parseJson(text), { jitless: true });
  if (!envelope.success) return { status: 'unreadable' };
  if (envelope.data.formatVersion > FORMAT_VERSION) return { status: 'newerVersion' };

  const content = parseValue(envelope.data.content, contentSchema, text.length);
  return content === undefined ? { status: 'unreadable' } : { status: 'valid', content };
}

/** Returns undefined if `value`, which comes from a text of `textLength`, fails `schema`. */
export function parseValue<Content>(
  value: unknown,
  schema: z.ZodType<Content>,
  textLength: number,
): Content | undefined {
  if (textLength > MAX_UNCHECKED_TEXT_LENGTH && !z.validate(schema, value)) return undefined;
  return schema.safeParse(value).data;
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
