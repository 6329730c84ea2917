import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Retrying mounts the children afresh, so the app restarts at Home with its store intact. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        failure="renderError"
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
