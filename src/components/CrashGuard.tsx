import { Component, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppButton } from '@/components/ui/AppButton';
import { FILL } from '@/components/ui/HStack';
import { Scroller } from '@/components/ui/Scroller';
import { AppText } from '@/components/ui/AppText';
import { stopSound } from '@/stores/playerStore';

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
          <AppText role="heading" variant="title">
            Something went wrong
          </AppText>
          <AppText>Your presets and tunings are still saved.</AppText>
          <AppText selectable variant="small" color="muted">
            {this.state.cause}
          </AppText>
          <AppButton label="Try again" onPress={() => this.setState({ cause: undefined })} />
        </Scroller>
      </SafeAreaView>
    );
  }
}
