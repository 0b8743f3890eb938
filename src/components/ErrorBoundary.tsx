import { Component, type ReactNode } from "react";

import { Button } from "./Button";
import { Notice } from "./Notice";
import { ScreenHeader } from "./ScreenHeader";
import { ScreenLayout } from "./ScreenLayout";

type Props = { onError(error: unknown): void; children: ReactNode };
type State = { hasError: boolean };

/** Replaces `children` with a retry screen after a render error. Retrying mounts them again with new state. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenLayout header={<ScreenHeader overline="Moonwake" title="Sorry" />}>
        <Notice isError icon="alert-circle-outline" title="Something went wrong" message="Your saved places are safe.">
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </Notice>
      </ScreenLayout>
    );
  }
}
