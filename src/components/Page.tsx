import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { FILL, HStack } from '@/components/ui/HStack';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/constants/icons';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useQuietOnLeave } from '@/hooks/useQuietOnLeave';
import { themedStyles } from '@/theme/appTheme';
import { TOOLBAR_HEIGHT, CORNER, SPACE, MIN_TOUCH } from '@/theme/sizes';

import { RunningMetronome } from './RunningMetronome';
import { SoundOffHint } from './SoundOffHint';

export const PAGE_HEAD = TOOLBAR_HEIGHT + SPACE.xs;

/** What every screen is: inside the safe area, above the keyboard, and silent once it is left. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  useQuietOnLeave();
  return (
    <SafeAreaView role="main" style={FILL}>
      {/* On iOS the scroll views make room for the keyboard themselves. */}
      {Platform.OS === 'android' ? (
        <KeyboardAvoidingView behavior="padding" style={FILL}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        children
      )}
    </SafeAreaView>
  );
}

interface Props {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** A button that stays in view, at the end of the top row. */
  action?: ReactNode;
  children: ReactNode;
}

/** A pushed screen: the way back, and one title beside a tinted tile. */
export function Page({ title, subtitle, icon, action, children }: Props) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const route = useRoute();
  return (
    <ScreenFrame>
      <HStack style={styles.head}>
        <AppIconButton icon="back" label="Back" onPress={() => navigation.goBack()} />
        <View style={styles.tile}>
          <AppIcon name={icon} color="action" />
        </View>
        <View style={FILL}>
          <AppText role="heading" aria-level={1} variant={subtitle ? 'heading' : 'title'} singleLine>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="small" color="muted" singleLine>
              {subtitle}
            </AppText>
          )}
        </View>
        <SoundOffHint stacked />
        {route.name !== 'Metronome' && <RunningMetronome />}
        {action}
      </HStack>
      {children}
    </ScreenFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { height: PAGE_HEAD, paddingLeft: SPACE.xs, paddingRight: SPACE.md },
  tile: {
    width: MIN_TOUCH - SPACE.xs,
    height: MIN_TOUCH - SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    backgroundColor: colors.actionTint,
  },
}));
