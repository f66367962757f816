/** The colours, by what they are for. Dark comes first; light is for when the system asks. */

export const DARK = {
  page: '#0B1222',
  panel: '#151D31',
  raised: '#1F2A45',
  line: '#2B3754',
  outline: '#71809E',
  text: '#ECF1F8',
  muted: '#A3AFC2',
  action: '#6BA1FF',
  actionTint: '#182A4D',
  /** Text on a fill of action, mint, violet, glow or red. */
  onFill: '#081020',
  mint: '#3CDCAB',
  amber: '#FFB95C',
  red: '#FF8080',
  /** A scale's color notes. */
  violet: '#E3A3FF',
  scrim: '#040812B8',

  wood: '#2B2024',
  woodEdge: '#1D171D',
  nut: '#E9E1CE',
  fretWire: '#7F8594',
  stringWire: '#B9BEC9',
  inlay: '#FFFFFF12',
  dimDot: '#382F36',
  dimText: '#A79FAA',
  glow: '#FFD23F',
};

export type Colors = typeof DARK;
export type ColorName = keyof Colors;

export const LIGHT: Colors = {
  page: '#F4F6FB',
  panel: '#FFFFFF',
  raised: '#E8EDF6',
  line: '#D9E0EC',
  outline: '#78849A',
  text: '#121A28',
  muted: '#525E72',
  action: '#1D5BCB',
  actionTint: '#DFE9FC',
  onFill: '#FFFFFF',
  mint: '#06724F',
  amber: '#8F5200',
  red: '#BE2530',
  violet: '#8B27B5',
  scrim: '#121A2873',

  wood: '#F1DDB8',
  woodEdge: '#E3C795',
  nut: '#4A4038',
  fretWire: '#A39A8C',
  stringWire: '#77705F',
  inlay: '#6B4A1A1C',
  dimDot: '#DCC293',
  dimText: '#5A4C35',
  glow: '#C93A05',
};
