import { Component, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

/** A screen that fails takes only itself down: its header and the tabs stay. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    return this.state.failed ? <CrashScreen retry={() => this.setState({ failed: false })} /> : this.props.children;
  }
}
