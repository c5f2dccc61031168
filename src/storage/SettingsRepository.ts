import * as z from 'zod';

import { runStepsNow } from '@/jobs/steps';
import {
  APPEARANCES,
  DEFAULT_SETTINGS,
  FIXED_LENGTH_BAR_COUNTS,
  MAX_LATENCY_OFFSET_MS,
  METRONOME_SOUNDS,
  RECORD_MODES,
  type Settings,
} from '@/song/settings';

import type { FileStore } from './FileStore';
import { GenerationStore } from './GenerationStore';
import { parseDocument, serializeDocument } from './parseDocument';
import { SETTINGS_DIRECTORY } from './paths';

const DOCUMENT_ID = 'settings';
const MAX_ROUND_TRIP_MS = 5000;

const settingsSchema: z.ZodType<Settings> = z.object({
  metronomeEnabled: z.boolean(),
  metronomeVolume: z.number().min(0).max(1),
  metronomeSound: z.enum(METRONOME_SOUNDS),
  recordMode: z.enum(RECORD_MODES),
  countInEnabled: z.boolean(),
  countInBarCount: z.literal([1, 2]),
  snapEnabled: z.boolean(),
  fixedLengthBarCount: z.literal(FIXED_LENGTH_BAR_COUNTS).nullable(),
  startOnSound: z.boolean(),
  tempoFromFirstLoop: z.boolean(),
  latencyOffsetMs: z.number().min(-MAX_LATENCY_OFFSET_MS).max(MAX_LATENCY_OFFSET_MS),
  measuredRoundTripMsByRouteId: z.record(
    z.string(),
    z.number().min(-MAX_ROUND_TRIP_MS).max(MAX_ROUND_TRIP_MS),
  ),
  calibrationOfferedRouteIds: z.array(z.string()),
  headphoneReminder: z.boolean(),
  appearance: z.enum(APPEARANCES),
});

export class SettingsRepository {
  private readonly documents: GenerationStore;
  private savedText = serializeDocument(DEFAULT_SETTINGS);
  private isReadOnly = false;

  constructor(files: FileStore) {
    this.documents = new GenerationStore(files, SETTINGS_DIRECTORY);
  }

  /** Returns the defaults if there is no valid document. */
  load(): Settings {
    const { document } = runStepsNow(
      this.documents.load(DOCUMENT_ID, function* (text) {
        return parseDocument(text, settingsSchema);
      }),
    );
    const settings = document.status === 'valid' ? document.content : DEFAULT_SETTINGS;
    this.savedText = serializeDocument(settings);
    this.isReadOnly = document.status === 'newerVersion';
    return settings;
  }

  /** Does nothing if `settings` are unchanged or the stored document has a newer format. */
  save(settings: Settings): void {
    const text = serializeDocument(settings);
    if (this.isReadOnly || text === this.savedText) return;
    this.documents.save(DOCUMENT_ID, text);
    this.savedText = text;
  }
}
