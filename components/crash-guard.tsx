import { Component, type ReactNode } from "react";

import { ErrorState } from "./load-states";

interface State {
  failure: { error: unknown } | null;
}

/** Shows an unexpected error with a way on, in place of a blank screen. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: { error } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    return failure ? (
      <ErrorState error={failure.error} onRetry={() => this.setState({ failure: null })} />
    ) : (
      this.props.children
    );
  }
}
