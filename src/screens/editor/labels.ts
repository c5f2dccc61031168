import type { Song } from '@/song/model';
import type { RecordMode } from '@/song/settings';
import { getPlaybackRate, getSemitoneShift } from '@/song/timing';

export const RECORD_MODE_LABELS: Record<RecordMode, string> = { loop: 'Loop', linear: 'Linear' };

export function formatBarCount(barCount: number): string {
  return barCount === 1 ? '1 bar' : `${barCount} bars`;
}

/** The pitch shift of the current tempo, to a tenth of a semitone. */
export function formatPitchShift(song: Pick<Song, 'tempoBpm' | 'baseTempoBpm'>): string {
  if (song.tempoBpm === song.baseTempoBpm) return 'Original pitch';
  const semitones = getSemitoneShift(getPlaybackRate(song));
  const magnitude = Number(Math.abs(semitones).toFixed(1));
  return `${semitones < 0 ? '−' : '+'}${magnitude} ${magnitude === 1 ? 'semitone' : 'semitones'}`;
}

/** A tempo taken from the first loop is fractional, and is shown to a tenth. */
export function formatTempo(tempoBpm: number): string {
  return `${Number(tempoBpm.toFixed(1))} BPM`;
}
