/** The screens and what each is opened with. They sit here so that screens need not import the navigator. */
export type Routes = {
  Fretboard: undefined;
  ScalePicker: undefined;
  Chords: undefined;
  Drills: undefined;
  Metronome: undefined;
  Instrument: undefined;
  /** Without an id, a new tuning. */
  TuningForm: { tuningId?: string };
  Presets: undefined;
  Settings: undefined;
};
