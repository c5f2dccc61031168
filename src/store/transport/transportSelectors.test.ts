import { selectTransportState } from './transportSelectors';

test.each([
  ['idle', 'rendering'],
  ['playing', 'playing'],
])('during a render, the mode %s reads as %s', (mode, expectedState) => {
  const state = { transport: { status: { mode } }, job: { kind: 'mixdown', progress: 0 } };
  expect(selectTransportState(state)).toBe(expectedState);
});
