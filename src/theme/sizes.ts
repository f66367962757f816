/** Sizes, in points, on a 4-point scale. */
import type { TextStyle } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const CORNER = { control: 12, panel: 16, round: 999 };

/** The least that a finger can be asked to hit. */
export const MIN_TOUCH = 44;

/** A toolbar: one row of controls and a little air. */
export const TOOLBAR_HEIGHT = MIN_TOUCH + SPACE.xs;

/** Forms and lists are no wider than this on a tablet. */
export const MAX_WIDTH = 640;

export const PRESSED = { opacity: 0.6 };
export const DISABLED = { opacity: 0.62 };

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  giant: { fontSize: 60, fontWeight: '800', ...TABULAR },
  title: { fontSize: 24, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, fontWeight: '700', ...TABULAR },
  strong: { fontSize: 15, fontWeight: '700', ...TABULAR },
  body: { fontSize: 15, fontWeight: '500' },
  small: { fontSize: 13, fontWeight: '600', ...TABULAR },
  tiny: { fontSize: 11, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** How far the system's large text may grow inside a control of fixed height. */
export const SINGLE_LINE_SCALE = 1.2;
