import { Component, type PropsWithChildren, type ReactNode } from "react";

import { FailureScreen } from "./failure-screen";

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FailureScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
        action={{ label: "Back to Home", onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
