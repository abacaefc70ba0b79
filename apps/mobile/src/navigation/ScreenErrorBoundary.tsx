import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { ErrorView, ScreenLayout } from '@polyrow/ui';

interface ScreenErrorBoundaryState {
  hasFailed: boolean;
}

/** Contains a render error. The store lives above it, so edits and autosave carry on. */
export class ScreenErrorBoundary extends Component<PropsWithChildren, ScreenErrorBoundaryState> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): ScreenErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ScreenLayout>
        <ErrorView
          title="This screen could not be shown"
          detail="Your work is safe. If it happens again, undo your last edit or reopen the project."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </ScreenLayout>
    );
  }
}

export function wrapInErrorBoundary({ children }: PropsWithChildren): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
