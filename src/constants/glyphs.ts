/** Every icon, by its meaning. All come from Material Community Icons. */
export const GLYPHS = {
  back: 'arrow-left',
  unfold: 'chevron-down',
  fold: 'chevron-up',
  chosen: 'check',
  add: 'plus',
  subtract: 'minus',
  edit: 'pencil-outline',
  discard: 'trash-can-outline',
  play: 'play',
  playAll: 'playlist-play',
  pause: 'pause',
  stop: 'stop',
  tap: 'gesture-tap',
  hear: 'volume-high',
  soundOff: 'volume-off',
  scales: 'music-clef-treble',
  chords: 'layers-triple-outline',
  drills: 'stairs-up',
  metronome: 'metronome',
  dice: 'dice-5-outline',
  instrument: 'guitar-pick-outline',
  presets: 'bookmark-outline',
  settings: 'cog-outline',
} as const;

export type GlyphName = keyof typeof GLYPHS;
