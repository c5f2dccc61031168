import type { MetronomeSound } from '@/song/settings';
import { convertMillisecondsToFrames, SAMPLE_RATE } from '@/song/timing';

export const CLICK_FRAME_COUNT = convertMillisecondsToFrames(60);

const ACCENT = { amplitude: 0.8, frequencyRatio: 1.5 };
const PLAIN = { amplitude: 0.5, frequencyRatio: 1 };

/** Decaying sine waves. The woodblock's are inharmonic, like the modes of a wooden bar. */
const PARTIALS: Record<MetronomeSound, { frequencyHz: number; gain: number; decaySec: number }[]> =
  {
    click: [{ frequencyHz: 1400, gain: 1, decaySec: 0.005 }],
    woodblock: [
      { frequencyHz: 720, gain: 0.65, decaySec: 0.011 },
      { frequencyHz: 1990, gain: 0.3, decaySec: 0.006 },
      { frequencyHz: 3890, gain: 0.15, decaySec: 0.003 },
    ],
  };

const cachedClicks = new Map<string, Float32Array>();

function synthesizeClick(sound: MetronomeSound, isAccented: boolean): Float32Array {
  const { amplitude, frequencyRatio } = isAccented ? ACCENT : PLAIN;
  const samples = new Float32Array(CLICK_FRAME_COUNT);
  for (const { frequencyHz, gain, decaySec } of PARTIALS[sound]) {
    for (let frame = 0; frame < CLICK_FRAME_COUNT; frame++) {
      // Counting from 1 puts the first nonzero sample on the beat.
      const timeSec = (frame + 1) / SAMPLE_RATE;
      const envelope = Math.exp(-timeSec / decaySec) * (1 - frame / CLICK_FRAME_COUNT);
      const phase = 2 * Math.PI * frequencyHz * frequencyRatio * timeSec;
      samples[frame] += amplitude * gain * envelope * Math.sin(phase);
    }
  }
  return samples;
}

export function getClickSamples(sound: MetronomeSound, isAccented: boolean): Float32Array {
  const key = `${sound}:${isAccented}`;
  const samples = cachedClicks.get(key) ?? synthesizeClick(sound, isAccented);
  cachedClicks.set(key, samples);
  return samples;
}
