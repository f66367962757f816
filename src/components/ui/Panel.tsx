import type { ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme/appTheme';
import { CORNER, SPACE } from '@/theme/sizes';

import { AppText } from './AppText';

/** A flat card with a thin border. */
export function Panel({ style, ...rest }: ComponentPropsWithRef<typeof View>) {
  return <View {...rest} style={[useStyles().panel, style]} />;
}

/** Names a group of controls or rows. */
export const GroupName = ({ children }: { children: string }) => (
  <AppText role="heading" aria-level={2} variant="small" color="muted">
    {children}
  </AppText>
);

const useStyles = themedStyles((colors) => ({
  panel: {
    padding: SPACE.md,
    gap: SPACE.md,
    borderRadius: CORNER.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
