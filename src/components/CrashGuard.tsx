import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Action } from '@/components/ui/Action';
import { FILL } from '@/components/ui/Line';
import { Scroller } from '@/components/ui/Scroller';
import { Words } from '@/components/ui/Words';
import { stopSound } from '@/stores/soundStore';

/** Shows a readable page, and silence, when a screen fails to render. */
export class CrashGuard extends Component<{ children: ReactNode }, { cause?: string }> {
  state: { cause?: string } = {};

  static getDerivedStateFromError(error: unknown) {
    return { cause: String(error) };
  }

  componentDidCatch() {
    stopSound();
  }

  render() {
    if (this.state.cause === undefined) return this.props.children;
    return (
      <SafeAreaView style={FILL}>
        <Scroller>
          <Words role="heading" face="title">
            Something went wrong
          </Words>
          <Words>Your presets and tunings are still saved.</Words>
          <Words selectable face="small" ink="inkSoft">
            {this.state.cause}
          </Words>
          <Action label="Try again" onPress={() => this.setState({ cause: undefined })} />
        </Scroller>
      </SafeAreaView>
    );
  }
}
