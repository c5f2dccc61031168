import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';

import { SongListScreen } from '../song-list/SongListScreen';
import { Screen } from './Screen';
import { useIsSplitLayout } from './useIsSplitLayout';

/** The Song List, or the empty pane beside it where the list is a sidebar. */
export function HomeScreen(): ReactElement {
  if (!useIsSplitLayout()) return <SongListScreen />;
  return (
    <Screen>
      <EmptyState
        icon="loop"
        title="No song open"
        hint="Pick a song from the list, or start a new one."
      />
    </Screen>
  );
}
