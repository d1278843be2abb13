import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering, and remounts it on request. Storage is untouched. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            illustration="error"
            title="Something went wrong"
            message="Your recordings and saved changes are still on this phone."
            action={{
              label: 'Try again',
              icon: RefreshIcon,
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
}
