import { convertMillisecondsToFrames } from '@/song/timing';

import { findPeak } from '../dsp/pcmBlock';
import type { RingBuffer } from './RingBuffer';

const WINDOW_FRAME_COUNT = convertMillisecondsToFrames(10);
const HISTORY_WINDOW_COUNT = 150;
/** The noise level is the peak of the quietest run of this many windows. */
const NOISE_WINDOW_COUNT = 25;
const MAX_ATTACK_WINDOW_COUNT = 40;
/** The thud of the finger on the screen must not count as a note. */
const TAP_NOISE_FRAME_COUNT = convertMillisecondsToFrames(150);
const PRE_ATTACK_FRAME_COUNT = convertMillisecondsToFrames(2);

// A note exceeds the trigger level. Its attack began where it first exceeded the attack level.
const TRIGGER_LEVEL = { noiseRatio: 3, minMagnitude: 0.008 };
const ATTACK_LEVEL = { noiseRatio: 1.3, minMagnitude: 0.001 };

/** Finds the first note after a tap, above whatever steady noise the room has. */
export class OnsetDetector {
  /** The peak of each window before `nextFrame`. */
  private readonly levels: number[] = [];
  private nextFrame: number;

  constructor(
    private readonly ring: RingBuffer,
    private readonly tapFrame: number,
  ) {
    this.nextFrame = Math.min(tapFrame, ring.endFrame) - HISTORY_WINDOW_COUNT * WINDOW_FRAME_COUNT;
  }

  /** Scans the input that has arrived. Returns the ring frame just before the note, once found. */
  findOnsetFrame(): number | null {
    const { levels, ring } = this;
    while (this.nextFrame + WINDOW_FRAME_COUNT <= ring.endFrame) {
      const level = findPeak(ring.read(this.nextFrame, WINDOW_FRAME_COUNT), 0, WINDOW_FRAME_COUNT);
      const isListening = this.nextFrame >= this.tapFrame + TAP_NOISE_FRAME_COUNT;
      if (isListening && level > this.getThreshold(TRIGGER_LEVEL)) return this.findAttackFrame();
      // Exact silence before any sound means that the input had not started.
      if (level > 0 || levels.length > 0 || isListening) levels.push(level);
      if (levels.length > HISTORY_WINDOW_COUNT) levels.shift();
      this.nextFrame += WINDOW_FRAME_COUNT;
    }
    return null;
  }

  /** Infinite until enough input has arrived to know the noise level. */
  private getThreshold({ noiseRatio, minMagnitude }: typeof TRIGGER_LEVEL): number {
    let noiseLevel = Infinity;
    for (let index = 0; index + NOISE_WINDOW_COUNT <= this.levels.length; index += 5) {
      const runPeak = Math.max(...this.levels.slice(index, index + NOISE_WINDOW_COUNT));
      noiseLevel = Math.min(noiseLevel, runPeak);
    }
    return Math.max(minMagnitude, noiseLevel * noiseRatio);
  }

  private findAttackFrame(): number {
    const threshold = this.getThreshold(ATTACK_LEVEL);
    let windowCount = 0;
    while (
      windowCount < MAX_ATTACK_WINDOW_COUNT &&
      this.levels[this.levels.length - 1 - windowCount] > threshold
    ) {
      windowCount++;
    }
    const windowFrame = this.nextFrame - windowCount * WINDOW_FRAME_COUNT;
    const samples = this.ring.read(windowFrame, WINDOW_FRAME_COUNT);
    const attackIndex = samples.findIndex((sample) => Math.abs(sample) > threshold);
    return windowFrame + attackIndex - PRE_ATTACK_FRAME_COUNT;
  }
}
