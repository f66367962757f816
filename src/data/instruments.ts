/** The neck layouts. */

export interface Instrument {
  id: string;
  name: string;
  stringCount: 4 | 6 | 7 | 8;
  defaultTuningId: string;
}

export const INSTRUMENTS: Instrument[] = [
  { id: 'guitar', name: 'Guitar', stringCount: 6, defaultTuningId: 'guitar-standard' },
  { id: 'bass', name: 'Bass', stringCount: 4, defaultTuningId: 'bass-standard' },
  { id: 'seven-string', name: '7-string', stringCount: 7, defaultTuningId: 'seven-string-standard' },
  { id: 'eight-string', name: '8-string', stringCount: 8, defaultTuningId: 'eight-string-standard' },
  { id: 'baritone', name: 'Baritone', stringCount: 6, defaultTuningId: 'baritone-standard' },
];

/** The instrument with this id, or the guitar. */
export const instrumentById = (id: string): Instrument =>
  INSTRUMENTS.find((instrument) => instrument.id === id) ?? INSTRUMENTS[0];
