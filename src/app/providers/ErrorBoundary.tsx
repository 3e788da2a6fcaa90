import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the app with a recovery screen after a render error. Retry mounts it again, lock included. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <FailureScreen failure="render" onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
