/** The ranges that the controls, the forms and the stored data all share. Both ends are included. */

export interface Range {
  min: number;
  max: number;
}

export const LIMITS = {
  bpm: { min: 30, max: 300 },
  beatsPerBar: { min: 1, max: 12 },
  perBeat: { min: 1, max: 4 },
  frets: { min: 12, max: 24 },
  stringMidi: { min: 16, max: 88 },
  nameLength: { min: 1, max: 40 },
  searchLength: { min: 0, max: 100 },
  swing: { min: 50, max: 75 },
  lightDelayMs: { min: 0, max: 400 },
  rampStep: { min: 1, max: 20 },
  rampBars: { min: 1, max: 32 },
  silentBars: { min: 1, max: 8 },
} satisfies Record<string, Range>;

/** How many clicks or notes a beat can hold. */
export const PER_BEAT = [1, 2, 3, 4];
