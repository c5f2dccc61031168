import { mixSources } from './mixSources';

test.each([0, 1, 2, 4, 5, 8, 9, 12, 15, 16, 33])(
  '%i sources sum with their gains',
  (sourceCount) => {
    const sources = Array.from({ length: sourceCount }, (_, index) => ({
      samples: Float32Array.of(1, -(index + 1)),
      gain: index + 2,
    }));
    const expectedSamples = [0, 1].map((frame) =>
      sources.reduce((sum, { samples, gain }) => sum + samples[frame] * gain, 0),
    );
    expect(Array.from(mixSources(sources, 2))).toEqual(expectedSamples);
  },
);
