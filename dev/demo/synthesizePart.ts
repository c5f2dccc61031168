import { convertBeatsToFrames, SAMPLE_RATE } from '@/song/timing';

export const INSTRUMENTS = ['drums', 'guitar', 'horn', 'voice', 'bass', 'keys'] as const;

export type Instrument = (typeof INSTRUMENTS)[number];

export interface PartLength {
  beatCount: number;
  tempoBpm: number;
}

/** `semitone` is relative to the instrument's root. */
type Note = [startBeat: number, beatCount: number, semitone: number, velocity: number];

interface Voice {
  rootHz: number;
  /** Amplitudes of the first harmonics. */
  harmonics: number[];
  attackSec: number;
  /** Time constant of the exponential decay. */
  decaySec: number;
  /** One phrase of `PHRASE_BEAT_COUNT` beats. */
  notes: Note[];
}

const PHRASE_BEAT_COUNT = 8;
const RELEASE_SEC = 0.06;
const PEAK_LEVEL = 0.55;
const WAVETABLE_LENGTH = 2048;

/** Equally long notes. A velocity of 0 is a rest. */
function createSequence(semitones: number[], velocities: number[], beatCount: number): Note[] {
  const stepBeats = PHRASE_BEAT_COUNT / velocities.length;
  return velocities.map((velocity, step) => [
    step * stepBeats,
    beatCount,
    semitones[step % semitones.length],
    velocity,
  ]);
}

// All parts use the A minor pentatonic scale, so any of them can be layered.
// prettier-ignore
const VOICES: Record<Instrument, Voice> = {
  drums: {
    rootHz: 110, harmonics: [1, 0.3, 0.4, 0, 0.2], attackSec: 0.002, decaySec: 0.11,
    notes: createSequence([-5, 19, 12, 19], [9, 3, 7, 4, 10, 2, 6, 5, 9, 3, 8, 2, 7, 5, 10, 4], 0.5),
  },
  guitar: {
    rootHz: 110, harmonics: [1, 0.7, 0.45, 0.3, 0.2, 0.1], attackSec: 0.004, decaySec: 0.45,
    notes: createSequence([0, 7, 12, 15, 3, 10, 15, 19], [9, 5, 6, 8, 10, 4, 7, 5, 6, 9, 4, 3, 10, 7, 5, 4], 1.5),
  },
  horn: {
    rootHz: 440, harmonics: [1, 0.9, 0.7, 0.5, 0.3, 0.2], attackSec: 0.04, decaySec: 0.7,
    notes: [[0, 0.7, 7, 10], [1, 0.4, 5, 7], [1.5, 0.4, 3, 9], [2, 0.9, 5, 8], [3.5, 0.4, 3, 6], [4, 0.8, 0, 10], [5, 2.5, -2, 7]],
  },
  voice: {
    rootHz: 220, harmonics: [1, 0.35, 0.5, 0.1], attackSec: 0.14, decaySec: 1.1,
    notes: [[0.5, 0.4, 0, 2], [1.5, 0.7, 7, 10], [2.5, 0.5, 5, 8], [4, 1.2, 3, 4], [5.5, 0.6, 5, 5], [6.5, 1.2, 0, 4]],
  },
  bass: {
    rootHz: 55, harmonics: [1, 0.6, 0.25], attackSec: 0.01, decaySec: 0.5,
    notes: createSequence([0, 0, 7, 5, 3, 3, 10, 7], [10, 5, 8, 0, 9, 6, 0, 8], 0.8),
  },
  keys: {
    rootHz: 440, harmonics: [1, 0.2, 0, 0.15], attackSec: 0.006, decaySec: 0.8,
    notes: createSequence([0, 7, 3, 10, 5], [10, 0, 6, 7, 0, 9, 5, 0], 1.8),
  },
};

/** A mono loop. Notes that outlast the end continue at the start, so it repeats without a click. */
export function synthesizePart(
  instrument: Instrument,
  { beatCount, tempoBpm }: PartLength,
): Float32Array<ArrayBuffer> {
  const voice = VOICES[instrument];
  const wavetable = createWavetable(voice.harmonics);
  const samples = new Float32Array(convertBeatsToFrames(beatCount, tempoBpm));
  const attackFrameCount = voice.attackSec * SAMPLE_RATE;
  const releaseFrameCount = RELEASE_SEC * SAMPLE_RATE;
  const decayPerFrame = Math.exp(-1 / (voice.decaySec * SAMPLE_RATE));

  for (let phraseBeat = 0; phraseBeat < beatCount; phraseBeat += PHRASE_BEAT_COUNT) {
    for (const [noteBeat, noteBeatCount, semitone, velocity] of voice.notes) {
      if (phraseBeat + noteBeat >= beatCount) break;
      const startFrame = convertBeatsToFrames(phraseBeat + noteBeat, tempoBpm);
      const frameCount = convertBeatsToFrames(noteBeatCount, tempoBpm);
      const phaseStep = (voice.rootHz * 2 ** (semitone / 12) * WAVETABLE_LENGTH) / SAMPLE_RATE;
      // The dynamics vary from note to note, so that no two phrases look the same.
      let level = velocity * (1 + 0.25 * Math.sin((phraseBeat + noteBeat) * 1.7));
      for (let frame = 0; frame < frameCount; frame++) {
        const fade = Math.min(
          1,
          frame / attackFrameCount,
          (frameCount - frame) / releaseFrameCount,
        );
        samples[(startFrame + frame) % samples.length] +=
          level * fade * wavetable[Math.floor(frame * phaseStep) % WAVETABLE_LENGTH];
        level *= decayPerFrame;
      }
    }
  }
  return normalizePeak(samples);
}

function createWavetable(harmonics: number[]): Float32Array {
  return Float32Array.from({ length: WAVETABLE_LENGTH }, (_, index) => {
    const phase = (2 * Math.PI * index) / WAVETABLE_LENGTH;
    return harmonics.reduce((sum, level, order) => sum + level * Math.sin(phase * (order + 1)), 0);
  });
}

function normalizePeak(samples: Float32Array<ArrayBuffer>): Float32Array<ArrayBuffer> {
  let peak = 0;
  for (const sample of samples) peak = Math.max(peak, Math.abs(sample));
  for (let frame = 0; frame < samples.length; frame++) samples[frame] *= PEAK_LEVEL / peak;
  return samples;
}
