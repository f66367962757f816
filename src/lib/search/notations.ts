/**
 * The other ways to write a scale's notes, each put as the search reads them: intervals as degrees, and steps and
 * note names as semitones from 0. This comes before capitals are dropped, since M3 is not m3.
 */
import { chroma } from '@tonaljs/note';

import { wrap } from '@/lib/numbers';
import { intervalOf, tidyNote } from '@/lib/theory/notes';

const QUALITY_NAMES: Record<string, string> = {
  maj: 'M',
  min: 'm',
  aug: 'A',
  dim: 'd',
  p: 'P',
  a: 'A',
  D: 'd',
};

/** "R m3 P4" is "R b3 4". One by itself, such as m7 or A7, is a chord. */
function readIntervals(text: string): string {
  const found = text.match(/\b(r|(maj|min|aug|dim|[pmad])[1-8])\b/gi) ?? [];
  if (found.length < 2) return text;
  return text
    .replace(/\b(maj|min|aug|dim|[pmad])([1-8])\b/gi, (typed, name: string, number: string) => {
      const quality = QUALITY_NAMES[name.length > 1 ? name.toLowerCase() : name] ?? name;
      const degrees = ['bb', 'b', '', '#'].map((sign) => sign + number);
      return degrees.find((degree) => intervalOf(degree).quality === quality) ?? typed;
    })
    .replace(/ [pm]$/i, '');
}

const STEP_SIZES: Record<string, number> = { h: 1, s: 1, half: 1, w: 2, t: 2, whole: 2, wh: 3, ts: 3 };
const LETTER_STEPS =
  /\b(wh|ts|[whts])( (wh|ts|[whts])){2,}\b|\b(whole|half)( (whole|half)){2,}\b|\b([wh]{3,}|[ts]{3,})\b/i;
/** Small numbers and no others. They are steps if one comes twice, and otherwise degrees. */
const NUMBER_STEPS = /(?<=^|^\D* )[1-4]( ?[1-4]){2,}(?=$| \D*$)/;

function climb(steps: number[]): string {
  let semitones = 0;
  return [0, ...steps.map((step) => (semitones += step))].join(' ');
}

/** "W W H", "TTS", "whole whole half" and "2 2 1" are all "0 2 4 5". */
const readSteps = (text: string): string =>
  text
    .replace(/\b([wt]) ?\+ ?([hs])\b/gi, '$1$2')
    .replace(NUMBER_STEPS, (run) => (/(\d).*\1/.test(run) ? climb(run.match(/\d/g)!.map(Number)) : run))
    .replace(LETTER_STEPS, (run) =>
      climb(
        run
          .toLowerCase()
          .split(run.includes(' ') ? ' ' : '')
          .map((step) => STEP_SIZES[step]),
      ),
    );

const NOTES = /^[a-g](bb?|##?)?( [a-g](bb?|##?)?){2,}$/i;

/** "A C D E G" is "A 0 3 5 7 10": the first is the key. */
function readNotes(text: string): string {
  if (!NOTES.test(text)) return text;
  const notes = text.split(' ').map(tidyNote);
  const semitones = new Set(notes.map((note) => wrap(chroma(note) - chroma(notes[0]), 12)));
  return [notes[0], ...[...semitones].sort((a, b) => a - b)].join(' ');
}

export const readNotations = (text: string): string => readNotes(readSteps(readIntervals(text)));
