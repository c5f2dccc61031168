import { createSong } from '@/song/createSong';

import { describeSong } from './describeSong';

const NOW = new Date(2027, 2, 1, 0, 30);

function createSongEditedAt(date) {
  const values = { name: 'Idea', tempoBpm: 100, timeSignature: '3/4' };
  return createSong(values, () => 'id', date.toISOString());
}

function getDateText(date) {
  return describeSong(createSongEditedAt(date), NOW).split(' · ')[3];
}

test('the length is that at the current tempo', () => {
  const clips = [{ startBeat: 0, durationSec: 6 }];
  const song = { ...createSongEditedAt(NOW), tempoBpm: 50, clips };
  expect(describeSong(song, NOW)).toMatch(/^50 BPM · 3\/4 · 0:12 · /);
});

test('a song from today shows its time', () => {
  expect(getDateText(new Date(2027, 2, 1, 0, 12))).toMatch(/^Today, \d+\D12/);
});

test('a song from just before midnight is from yesterday', () => {
  expect(getDateText(new Date(2027, 1, 28, 23, 59))).toBe('Yesterday');
});

test('an older song from this year shows no year', () => {
  const dateText = getDateText(new Date(2027, 0, 16));
  expect(dateText).toContain('16');
  expect(dateText).not.toContain('2027');
});

test('a song from another year shows the year', () => {
  expect(getDateText(new Date(2026, 11, 31))).toContain('2026');
});
