import { Component, type ReactNode } from 'react';

import { RecoveryScreen } from './RecoveryScreen';

export class RenderErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        title="That screen stopped working"
        message="Your rentals and photos are safe on this phone. Try again to go back to the start."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
