import { View, type ViewProps } from 'react-native';

import { inkedStyles } from '@/theme/look';
import { CORNER, GAP } from '@/theme/measures';

import { Words } from './Words';

/** A flat card with a thin border. */
export function Panel({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().panel, style]} />;
}

/** Names a group of controls or rows. */
export const GroupName = ({ children }: { children: string }) => (
  <Words role="heading" aria-level={2} face="small" ink="inkSoft">
    {children}
  </Words>
);

const useStyles = inkedStyles((inks) => ({
  panel: {
    padding: GAP.snug,
    gap: GAP.snug,
    borderRadius: CORNER.panel,
    borderWidth: 1,
    borderColor: inks.line,
    backgroundColor: inks.panel,
  },
}));
