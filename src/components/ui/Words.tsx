import { Text, type TextProps } from 'react-native';

import type { InkName } from '@/theme/inks';
import { useInks } from '@/theme/look';
import { FACES, SNUG_TEXT_SCALE } from '@/theme/measures';

interface Props extends TextProps {
  face?: keyof typeof FACES;
  ink?: InkName;
  /** Inside something of fixed height: one line, and large text grows only a little. */
  snug?: boolean;
}

const SNUG = { numberOfLines: 1, maxFontSizeMultiplier: SNUG_TEXT_SCALE };

export function Words({ face = 'plain', ink = 'ink', snug, style, ...rest }: Props) {
  return <Text {...(snug && SNUG)} {...rest} style={[FACES[face], { color: useInks()[ink] }, style]} />;
}

/** What is wrong with a field, set beside it. */
export const Complaint = ({ children }: { children?: string }) =>
  children ? (
    <Words role="alert" face="small" ink="red">
      {children}
    </Words>
  ) : null;
