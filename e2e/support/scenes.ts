/** Every screen and sheet, and how to reach it, for the screenshots and the checks that look at them all. */
import type { Page } from '@playwright/test';

import saved from '@test/stored-v1.json';

import { press } from './controls';

interface Scene {
  stored?: Record<string, unknown>;
  presses: (string | RegExp)[];
}

const settings = (fields: object) => ({ settings: fields });
const BOX_1 = { keyName: 'A', scaleId: 'minor-pentatonic', positionSystem: 'penta', positionIndex: 1 };
const SAVED = { tunings: saved.tunings, presets: saved.presets };

export const SCENES: Record<string, Scene> = {
  fretboard: { presses: [] },
  position: { stored: settings({ keyName: 'G', positionSystem: '3nps', positionIndex: 1 }), presses: [] },
  box: {
    stored: settings({ keyName: 'A', scaleId: 'minor-blues', positionSystem: 'penta', positionIndex: 1 }),
    presses: [],
  },
  mode: {
    stored: settings({ keyName: 'D', scaleId: 'dorian', positionSystem: 'caged', positionIndex: 2 }),
    presses: [],
  },
  fingers: {
    stored: settings({
      keyName: 'G',
      scaleId: 'bebop-dominant',
      labelMode: 'finger',
      positionSystem: 'caged',
      positionIndex: 4,
      positionUpper: true,
    }),
    presses: [],
  },
  'eight-string-position': {
    stored: settings({
      instrumentId: 'eight-string',
      keyName: 'Bb',
      scaleId: 'lydian',
      positionSystem: '3nps',
      positionIndex: 3,
      leftHanded: true,
    }),
    presses: [],
  },
  'eight-strings': {
    stored: settings({
      instrumentId: 'eight-string',
      keyName: 'D#',
      scaleId: 'hungarian-major',
      labelMode: 'solfege',
      solfegeMode: 'fixed',
      leftHanded: true,
    }),
    presses: ['Metronome', 'Start', 'Back'],
  },
  keys: { presses: [/^Key: /] },
  positions: { stored: settings({ keyName: 'A', scaleId: 'minor-pentatonic' }), presses: [/^Position: /] },
  'play-options': {
    stored: settings({ playRepeat: true, playClick: true, clicksPerBeat: 2, swing: 67 }),
    presses: [/^Play options: /],
  },
  'chord-picker': { stored: settings({ keyName: 'A', scaleId: 'harmonic-minor' }), presses: [/^Chord: /] },
  arpeggio: { stored: settings({ ...BOX_1, chordView: 'arpeggio' }), presses: [/^Chord: /, 'A7'] },
  'arpeggio-all': {
    stored: settings({ ...BOX_1, positionIndex: 0, chordView: 'arpeggio' }),
    presses: [/^Chord: /, 'D7'],
  },
  'long-name': {
    stored: settings({
      keyName: 'F#',
      scaleId: 'double-harmonic-major',
      labelMode: 'interval',
      positionSystem: 'caged',
      positionIndex: 3,
      positionUpper: true,
    }),
    presses: [],
  },
  notes: { stored: settings({ keyName: 'D', scaleId: 'dorian' }), presses: [/^Scale notes|^Light B/] },
  dice: { presses: ['Dice'] },
  scales: { presses: [/^Scale: /] },
  chords: { stored: settings({ scaleId: 'harmonic-minor' }), presses: ['Chords', /^III\+, /] },
  'chord-shape': {
    stored: settings({ labelMode: 'interval', positionSystem: 'caged', positionIndex: 2 }),
    presses: ['Chords', /^V7, /],
  },
  drills: { stored: settings({ keyName: 'A', scaleId: 'minor-pentatonic' }), presses: ['Drills', 'Start'] },
  metronome: { presses: ['Metronome', 'Start'] },
  ramp: {
    stored: { settings: { ...saved.settings, beatsPerBar: 11 } },
    presses: ['Metronome', /^Tempo ramp/],
  },
  instrument: { stored: SAVED, presses: ['Instrument'] },
  'tuning-form': { presses: ['Instrument', 'New tuning', 'Save'] },
  presets: { stored: SAVED, presses: ['Presets'] },
  'preset-name': { presses: ['Presets', 'Save current setup'] },
  'preset-delete': { stored: SAVED, presses: ['Presets', /^Delete Étude/] },
  settings: { presses: ['Settings'] },
};

export const SIZES = [
  { width: 750, height: 369 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 592, height: 336 },
  { width: 320, height: 568 },
  { width: 1180, height: 820 },
];

const SETTLE_MS = 350;

export async function reachScene(page: Page, { presses }: Scene): Promise<void> {
  await press(page, ...presses);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
}

/**
 * A browser has no system text size, so this scales text as a phone would: one-line text in a fixed control
 * by the theme's limit, the neck's own labels not at all, and the rest fully.
 */
export const enlargeText = (page: Page, scale: number, singleLineScale: number) =>
  page.evaluate(
    ([full, singleLine]) => {
      for (const text of document.querySelectorAll<HTMLElement>(
        'div[dir="auto"]:not([aria-hidden]), h1, h2',
      )) {
        if (text.closest('[data-testid="neck"]')) continue;
        const { fontSize, whiteSpace } = getComputedStyle(text);
        text.style.fontSize = `${parseFloat(fontSize) * (whiteSpace === 'nowrap' ? singleLine : full)}px`;
      }
    },
    [scale, singleLineScale],
  );
