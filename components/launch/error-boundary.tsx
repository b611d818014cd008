import { Component, type ReactNode } from 'react';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';

type Props = { children: ReactNode };
type State = { hasFailed: boolean };

/** Restart mounts the children afresh. The stores live above, so unsaved changes survive. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen isCentered>
        <MessageBlock
          icon="refresh"
          title="Something went wrong"
          message="Your progress is safe. Restart to carry on."
          action={{ label: 'Restart', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
