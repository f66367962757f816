/** A scale in words. */
import { scaleById, type Scale } from '@/data/scales';

import { writeFormula } from './notes';
import { namesPlayedOver } from './playedOver';
import { modeOf } from './relatedScales';
import { colorNotes } from './scaleFacts';
import { scaleTitle, type SpelledScale } from './spelling';

const ordinal = (degree: number) => `${degree}${['nd', 'rd'][degree - 2] ?? 'th'}`;

const anyOf = (names: string[]) => names.join(', ').replace(/, (?=[^,]*$)/, ' or ');

/** "2nd mode of C major · Play it over Dm7 or Dm6", with whichever parts apply. */
export function describeScale(spelled: SpelledScale): string | undefined {
  const [mode, chords] = [modeOf(spelled), namesPlayedOver(spelled)];
  const facts = [
    mode && `${ordinal(mode.degree)} mode of ${scaleTitle(mode.tonic, scaleById(mode.scaleId))}`,
    chords.length > 0 && `Play it over ${anyOf(chords)}`,
  ];
  return facts.filter(Boolean).join(' · ') || undefined;
}

/** "1–2–b3–4–5–6–b7 · Colour note B · Also called Kafi". `labels` has one for each note. */
export function describeFormula(scale: Scale, labels: string[]): string {
  const marked = colorNotes(scale).map((note) => labels[note]);
  const kind = scale.family === 'blues' ? 'Blue' : scale.family === 'bebop' ? 'Passing' : 'Colour';
  const parts = [
    writeFormula(scale.degreeNames),
    marked.length > 0 && `${kind} note${marked.length > 1 ? 's' : ''} ${marked.join(' ')}`,
    scale.otherNames.length > 0 && `Also called ${scale.otherNames.join(', ')}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
