import { formatDuration } from '@/components/formatDuration';
import type { Song } from '@/song/model';
import { getSongLengthSec } from '@/song/timing';

// Creating a format is slow on Hermes, so each is created once.
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY_FORMAT = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const FULL_DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

function getDayStart(date: Date, dayOffset: number): Date {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset);
}

function formatEditDate(date: Date, now: Date): string {
  if (date >= getDayStart(now, 0)) return `Today, ${TIME_FORMAT.format(date)}`;
  if (date >= getDayStart(now, -1)) return 'Yesterday';
  return (date.getFullYear() === now.getFullYear() ? DAY_FORMAT : FULL_DATE_FORMAT).format(date);
}

/** The tempo, time signature, length and last-edited date of a song. */
export function describeSong(song: Song, now: Date): string {
  return [
    `${Math.round(song.tempoBpm)} BPM`,
    song.timeSignature,
    formatDuration(getSongLengthSec(song)),
    formatEditDate(new Date(song.updatedAt), now),
  ].join(' · ');
}
