import { z } from 'zod';

/** A comma-separated list of `values`. */
function createListSchema<const Value extends string>(values: Value[]): z.ZodType<Value[]> {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(values)))
    .default([]);
}

/** The URL parameters of the preview. docs/preview.md describes each value. */
const previewOptionsSchema = z.object({
  library: z.enum(['empty', 'demo', 'extended', 'large']).optional(),
  damage: createListSchema(['song', 'newer-song', 'audio', 'recording']),
  input: z.enum(['microphone', 'synth', 'clipping', 'silence', 'loopback']).default('microphone'),
  permission: z.enum(['undetermined', 'denied']).optional(),
  route: z.enum(['wired', 'speaker', 'bluetooth']).default('wired'),
  interApp: z.enum(['unavailable', 'available', 'app', 'host']).default('unavailable'),
  interrupt: z.enum(['call', 'unplug']).optional(),
  pasteboard: z.enum(['empty', 'audio']).default('empty'),
  fail: createListSchema(['storage', 'audio', 'render', 'write', 'sharing', 'crash']),
  slow: createListSchema(['loading', 'render']),
  insets: z.enum(['none', 'portrait', 'landscape', 'tablet']).default('none'),
  textScale: z.coerce.number().min(1).max(3).default(1),
  frame: z.enum(['phone', 'small', 'landscape', 'tablet', 'off']).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`Invalid URL parameter: ${z.prettifyError(result.error)}`);
  return result.data;
}
