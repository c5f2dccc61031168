import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Text } from 'react-native';

import { EngineContext } from '@/store/hooks';

import { createTestSong } from '../../../test/support/createTestSong';
import { usePeakGetter } from './usePeakGetter';

const song = createTestSong([{}]);

function createPendingPeakCache() {
  const listeners = new Set<() => void>();
  let lookup: Uint8Array | 'pending' = 'pending';
  return {
    getPeaks: () => lookup,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resolveLookup(peaks) {
      lookup = peaks;
      listeners.forEach((listener) => listener());
    },
  };
}

function PeakList({ onCommit }) {
  const peaks = usePeakGetter(song)(song.clips[0]);
  useLayoutEffect(onCommit, [onCommit]);
  return <Text>{peaks?.join() ?? 'pending'}</Text>;
}

test('peaks that arrive between the first commit and its passive effects are rendered', () => {
  const peaks = createPendingPeakCache();
  render(
    <EngineContext value={{ peaks }}>
      <PeakList onCommit={() => peaks.resolveLookup(Uint8Array.of(7, 9))} />
    </EngineContext>,
  );
  expect(screen.getByText('7,9')).toBeOnTheScreen();
});
