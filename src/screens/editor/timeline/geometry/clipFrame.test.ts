import { getClipFrame } from './clipFrame';

const RANGE = { startBeat: 100, endBeat: 150, pointsPerBeat: 10 };
const BOX = { laneIndex: 2, startBeat: 110, endBeat: 114 };

test('a clip sits in its lane, with a gap before its neighbor', () => {
  expect(getClipFrame(BOX, 0, RANGE, 60)).toEqual({
    left: 1100,
    top: 122,
    width: 39,
    height: 56,
    hiddenWidth: 0,
  });
});

test('a long clip is cut to the drawn range', () => {
  const frame = getClipFrame({ ...BOX, startBeat: 0, endBeat: 3600 }, 0, RANGE, 60);
  expect(frame).toMatchObject({ left: 1000, width: 499, hiddenWidth: 1000 });
});

test('an upper layer starts lower and ends at the same height', () => {
  expect(getClipFrame(BOX, 1, RANGE, 60)).toMatchObject({ top: 126, height: 52 });
});

test('the 32nd layer still has room for a waveform', () => {
  expect(getClipFrame(BOX, 31, RANGE, 60).height).toBe(44);
});
