import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Scroller } from './Scroller';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Garment Shop Records">
        <Scroller>
          <EmptyState
            icon="problem"
            title="This screen stopped working"
            line="Your saved records are not affected."
          >
            <Button title="Go to Home" onPress={() => this.setState({ failed: false })} />
          </EmptyState>
        </Scroller>
      </Screen>
    );
  }
}
