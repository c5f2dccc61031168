import { SongPath } from './SongPath';

const LOOP = { startFrame: 100, endFrame: 200 };

function createLoopingPath() {
  return new SongPath({ streamFrame: 0, songFrame: 150, loop: LOOP, isJump: false });
}

function describeSegments(path, startFrame, endFrame) {
  return path
    .getSegments(startFrame, endFrame)
    .map(({ songFrame, frameCount }) => [songFrame, frameCount]);
}

test('segments end at each wrap and cover the frames exactly', () => {
  expect(describeSegments(createLoopingPath(), 10, 170)).toEqual([
    [160, 40],
    [100, 100],
    [100, 20],
  ]);
});

test('a section replaces the sections after it', () => {
  const path = createLoopingPath();
  path.addSection({ streamFrame: 50, songFrame: 900, loop: null, isJump: true });
  path.addSection({ streamFrame: 20, songFrame: 500, loop: null, isJump: true });
  expect(describeSegments(path, 0, 100)).toEqual([
    [150, 20],
    [500, 80],
  ]);
});

test('a loop repeats each earlier cycle at a multiple of its length', () => {
  expect(createLoopingPath().findRepeats(210, 230, 0)).toEqual([
    { streamFrame: 210, frameCount: 20, delayFrameCount: 200 },
    { streamFrame: 210, frameCount: 20, delayFrameCount: 100 },
  ]);
});

test('a jump backwards repeats only the frames that were played', () => {
  const path = createLoopingPath();
  path.addSection({ streamFrame: 30, songFrame: 140, loop: null, isJump: true });
  expect(path.findRepeats(30, 200, 0)).toEqual([
    { streamFrame: 40, frameCount: 30, delayFrameCount: 40 },
  ]);
});
