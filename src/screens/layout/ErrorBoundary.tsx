import { Component, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';

import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the screens after a rendering error. The store outlives it, so no edit is lost. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        hint="Riffspool could not show this screen. Your songs are safe."
        action={{ label: 'Try Again', onPress: onRetry }}
      />
    </Screen>
  );
}
