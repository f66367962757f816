/** Every icon, by its meaning. All come from Material Community Icons. */
export const ICON_NAMES = {
  back: 'arrow-left',
  unfold: 'chevron-down',
  fold: 'chevron-up',
  chosen: 'check',
  add: 'plus',
  subtract: 'minus',
  edit: 'pencil-outline',
  delete: 'trash-can-outline',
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

export type IconName = keyof typeof ICON_NAMES;
