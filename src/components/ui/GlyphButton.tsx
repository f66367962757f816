import type { GlyphName } from '@/constants/glyphs';
import { inkedStyles } from '@/theme/look';
import { CORNER } from '@/theme/measures';

import { Glyph } from './Glyph';
import { Touch, type TouchProps } from './Touch';

interface Props extends TouchProps {
  glyph: GlyphName;
  label: string;
  filled?: boolean;
}

export function GlyphButton({ glyph, label, filled, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touch aria-label={label} {...rest} style={[styles.button, filled && styles.filled, style]}>
      <Glyph name={glyph} />
    </Touch>
  );
}

const useStyles = inkedStyles((inks) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.control },
  filled: { backgroundColor: inks.raised },
}));
