import { getClipDrag, getDraggedLoop, getEdgeScrollSpeed } from './dragPreviews';

describe('getClipDrag', () => {
  const LIMITS = {
    move: { minDeltaBeats: -4.25, minDeltaTrackIndex: -2, maxDeltaTrackIndex: 3 },
    start: { minDeltaBeats: -1, maxDeltaBeats: 3 },
    end: { minDeltaBeats: -3, maxDeltaBeats: 2 },
  };

  function dragClip(part, beats, { lanes = 0, isSnapEnabled = true } = {}) {
    const hit = { box: { laneIndex: 2, startBeat: 4.25, endBeat: 8.5 }, part };
    const from = { beat: 6, lane: 2.5 };
    return getClipDrag(hit, from, { beat: 6 + beats, lane: 2.5 + lanes }, LIMITS, isSnapEnabled);
  }

  test('a move puts the start of the clip on a beat', () => {
    expect(dragClip('body', 2).deltaBeats).toBe(1.75);
  });

  test('a move with snap off follows the finger', () => {
    expect(dragClip('body', 2.125, { isSnapEnabled: false }).deltaBeats).toBe(2.125);
  });

  test('a move to another lane keeps a time that is between beats', () => {
    expect(dragClip('body', 0.1, { lanes: 1 })).toEqual({
      part: 'body',
      deltaBeats: 0,
      deltaLanes: 1,
    });
  });

  test('a move stops at beat 0 and at the last lane', () => {
    expect(dragClip('body', -50, { lanes: 9 })).toMatchObject({ deltaBeats: -4.25, deltaLanes: 3 });
  });

  test('a trim puts the dragged edge on a beat and stays in its lane', () => {
    expect(dragClip('end', -1.4, { lanes: 2 })).toEqual({
      part: 'end',
      deltaBeats: -1.5,
      deltaLanes: 0,
    });
  });

  test('a trim stops where the audio ends', () => {
    expect(dragClip('start', -3).deltaBeats).toBe(-1);
  });
});

test.each([
  ['the end snaps to a beat', 'end', -3.8, [4, 8]],
  ['the end stays a beat after the start', 'end', -20, [4, 5]],
  ['the start stays a beat before the end', 'start', 20, [11, 12]],
  ['the start stops at beat 0', 'start', -20, [0, 12]],
  ['the bar keeps its length', 'body', 2.2, [6, 14]],
  ['the bar stops at beat 0', 'body', -20, [0, 8]],
])('getDraggedLoop: %s', (_, part, pointerDelta, [startBeat, endBeat]) => {
  const loop = getDraggedLoop({ startBeat: 4, endBeat: 12 }, part, pointerDelta, true);
  expect(loop).toEqual({ startBeat, endBeat });
});

describe('getEdgeScrollSpeed', () => {
  test('is 0 away from the edges', () => {
    expect(getEdgeScrollSpeed(200, 100, 300)).toBe(0);
  });

  test('rises toward the far edge', () => {
    expect(getEdgeScrollSpeed(298, 100, 300)).toBeGreaterThan(getEdgeScrollSpeed(290, 100, 300));
  });

  test('is negative at the near edge', () => {
    expect(getEdgeScrollSpeed(2, 100, 300)).toBeLessThan(0);
  });

  test('is 0 for a drag that starts at an edge and moves away from it', () => {
    expect(getEdgeScrollSpeed(12, 4, 300)).toBe(0);
  });
});
