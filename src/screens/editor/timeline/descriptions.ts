// The words that the timeline shows and that screen readers speak.

import type { Clip } from '@/song/model';
import type { BeatRange } from '@/song/timing';

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** For example "bar 2 beat 1.5". */
export function describePosition(beat: number, beatsPerBar: number): string {
  const roundedBeat = roundToHundredths(beat);
  const barNumber = Math.floor(roundedBeat / beatsPerBar) + 1;
  return `bar ${barNumber} beat ${roundToHundredths((roundedBeat % beatsPerBar) + 1)}`;
}

/** Whole bars read "4 bars"; any other length reads in beats, such as "6.5 beats". */
export function describeLoopLength(beatCount: number, beatsPerBar: number): string {
  const roundedCount = Math.round(beatCount * 10) / 10;
  return roundedCount % beatsPerBar === 0
    ? formatCount(roundedCount / beatsPerBar, 'bar')
    : formatCount(roundedCount, 'beat');
}

export function describeClip(trackName: string, range: BeatRange, beatsPerBar: number): string {
  const length = formatCount(roundToHundredths(range.endBeat - range.startBeat), 'beat');
  return `Clip on ${trackName}, ${describePosition(range.startBeat, beatsPerBar)}, ${length}`;
}

interface ClipCondition {
  layerIndex: number;
  isMissing: boolean;
  isAudible: boolean;
}

/** What sets a clip apart from a plain one, the most important first. */
export function listClipDetails(clip: Clip, condition: ClipCondition): string[] {
  const details: string[] = [];
  if (condition.isMissing) details.push('audio missing');
  if (condition.layerIndex > 0) details.push(`layer ${condition.layerIndex + 1}`);
  if (clip.reversed) details.push('reversed');
  if (clip.gain !== 1) details.push(`${Math.round(clip.gain * 100)}%`);
  if (!condition.isAudible) details.push('muted');
  return details;
}

export function formatClipTitle(trackName: string, details: readonly string[]): string {
  return [trackName, ...details].join(' · ');
}
