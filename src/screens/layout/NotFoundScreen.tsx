import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';

import { Screen } from './Screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="search"
        title="Nothing here"
        hint="This link does not lead anywhere in Riffspool."
        action={{ label: 'Go to Songs', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
