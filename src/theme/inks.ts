/** The colours, by what they are for. Dark comes first; light is for when the system asks. */

export const NIGHT = {
  page: '#0B1222',
  panel: '#151D31',
  raised: '#1F2A45',
  line: '#2B3754',
  outline: '#71809E',
  ink: '#ECF1F8',
  inkSoft: '#A3AFC2',
  action: '#6BA1FF',
  actionTint: '#182A4D',
  /** Text on a fill of action, mint, amber or red. */
  onFill: '#081020',
  mint: '#3CDCAB',
  amber: '#FFB95C',
  red: '#FF8080',
  scrim: '#040812B8',

  wood: '#2B2024',
  woodEdge: '#1D171D',
  nut: '#E9E1CE',
  fretWire: '#7F8594',
  stringWire: '#B9BEC9',
  inlay: '#5C5259',
  dimDot: '#3A3644',
  dimInk: '#B9B6C4',
  glow: '#FFD23F',
};

export type Inks = typeof NIGHT;
export type InkName = keyof Inks;

export const DAY: Inks = {
  page: '#F4F6FB',
  panel: '#FFFFFF',
  raised: '#E8EDF6',
  line: '#D9E0EC',
  outline: '#78849A',
  ink: '#121A28',
  inkSoft: '#525E72',
  action: '#1D5BCB',
  actionTint: '#DFE9FC',
  onFill: '#FFFFFF',
  mint: '#06724F',
  amber: '#8F5200',
  red: '#BE2530',
  scrim: '#121A2873',

  wood: '#F1DDB8',
  woodEdge: '#E3C795',
  nut: '#4A4038',
  fretWire: '#A39A8C',
  stringWire: '#77705F',
  inlay: '#B59C72',
  dimDot: '#F9F0DD',
  dimInk: '#6E6250',
  glow: '#E8480C',
};
