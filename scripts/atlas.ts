/** Prints what src/lib computes, one JSON line for each key and scale. docs/music-rules.md has the format. */
import { parseArgs } from 'node:util';

import { LIMITS } from '@/constants/limits';
import { INSTRUMENTS } from '@/data/instruments';
import { KEYS } from '@/data/keys';
import { SCALES, type Scale } from '@/data/scales';
import { BUILT_IN_TUNINGS } from '@/data/tunings';
import { shapeIn } from '@/lib/shapes/shapes';
import { neckScaleOf } from '@/lib/neckScale';
import { fingersOf } from '@/lib/positions/fingers';
import { placesOf } from '@/lib/positions/places';
import type { Position } from '@/lib/positions/position';
import { findScales } from '@/lib/search/findScales';
import { harmonise, type Chord } from '@/lib/theory/chords';
import { formatNote, pitchMidi, tidyNote } from '@/lib/theory/notes';
import { playedOver } from '@/lib/theory/playedOver';
import { modeOf } from '@/lib/theory/relatedScales';
import { colorNotes } from '@/lib/theory/scaleFacts';

const USAGE =
  'Usage: npm run -s atlas -- [--key F#] [--scale natural-minor] [--tuning 38,45,50,55,59,64] [--grips]';

function readKey(typed: string): string {
  const key = tidyNote(typed);
  if (!KEYS.includes(key)) throw new Error(`Unknown key "${typed}". The keys are ${KEYS.join(' ')}.`);
  return key;
}

function readScale(typed: string): Scale {
  const id = typed.trim().toLowerCase().replace(/\s+/g, '-');
  const scale = SCALES.find((candidate) => candidate.id === id);
  if (scale) return scale;
  const near = findScales(typed).map((found) => found.scale);
  throw new Error(
    `Unknown scale "${typed}". Try ${(near.length ? near : SCALES).map((s) => s.id).join(', ')}.`,
  );
}

function readTuning(typed: string): number[] {
  const { min, max } = LIMITS.stringMidi;
  const parts = typed.trim().split(/\s*,\s*|\s+/);
  const wrong = parts.find((part) => !/^\d+$/.test(part) || Number(part) < min || Number(part) > max);
  if (wrong !== undefined)
    throw new Error(`"${wrong}" in the tuning is not a MIDI number from ${min} to ${max}.`);
  if (!INSTRUMENTS.some(({ stringCount }) => stringCount === parts.length)) {
    throw new Error(`A tuning has 4, 6, 7 or 8 strings, and this one has ${parts.length}.`);
  }
  return parts.map(Number);
}

function positionEntry(position: Position) {
  const { system, index, name, fretMin, fretMax } = position;
  const cells = fingersOf(position).map(({ string, fret, midi, degree, finger }) => ({
    string,
    fret,
    midi,
    degree,
    finger,
  }));
  return { system, index, name, fretMin, fretMax, cells };
}

/** `gripsIn` are the positions to find the chord's shape in. One without a shape is left out. */
function chordEntry(chord: Chord, opens: number[], gripsIn?: Position[]) {
  const { degree, numeral, name, tones, formula, inversionOf } = chord;
  const grips = gripsIn?.flatMap((position) => {
    const grip = shapeIn(chord, opens, position);
    return grip
      ? [{ system: position.system, index: position.index, frets: grip.frets, fingers: grip.fingers }]
      : [];
  });
  return { degree, numeral, name, tones, formula, inversionOf, grips };
}

function entry(key: string, scale: Scale, opens: number[], withGrips?: boolean) {
  const neckScale = neckScaleOf(key, scale, opens);
  const { triads, sevenths } = harmonise(neckScale);
  const positions = neckScale.offers.flatMap((offer) => offer.positions);
  const mode = modeOf(neckScale);
  const notes = neckScale.notes.map(formatNote);
  const over = playedOver(neckScale);
  const entryOf = (chord: Chord) => chordEntry(chord, opens, withGrips ? positions : undefined);
  return {
    key,
    scaleId: scale.id,
    tonic: formatNote(neckScale.tonic),
    notes,
    colorNotes: colorNotes(scale).map((index) => notes[index]),
    modeOf: mode && { ...mode, tonic: formatNote(mode.tonic) },
    over: over[0]?.symbol,
    positions: positions.map(positionEntry),
    upperPositions: positions
      .flatMap((position) => placesOf([position], LIMITS.frets.max).slice(1))
      .map(positionEntry),
    chords: [...triads, ...sevenths].map(entryOf),
    playedOver: over.map((chord) => ({ symbol: chord.symbol, ...entryOf(chord) })),
  };
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { key: text, scale: text, tuning: text, grips: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  const keys = values.key === undefined ? KEYS : [readKey(values.key)];
  const scales = values.scale === undefined ? SCALES : [readScale(values.scale)];
  const opens =
    values.tuning === undefined ? BUILT_IN_TUNINGS[0].strings.map(pitchMidi) : readTuning(values.tuning);
  if (values.help) console.log(USAGE);
  else
    for (const key of keys)
      for (const scale of scales) console.log(JSON.stringify(entry(key, scale, opens, values.grips)));
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 1;
}
