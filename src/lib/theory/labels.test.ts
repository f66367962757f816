import { EVERY_KEY_AND_SCALE, neckScale } from '@test/music';

import { LABEL_MODES, labelScale } from './labels';
import { spellScale } from './spelling';

test.each([
  ['dorian', 'note', 'movable', 'C D E♭ F G A B♭'],
  ['dorian', 'interval', 'movable', 'R M2 m3 P4 P5 M6 m7'],
  ['dorian', 'degree', 'movable', '1 2 b3 4 5 6 b7'],
  ['dorian', 'solfege', 'movable', 'Do Re Me Fa Sol La Te'],
  ['dorian', 'solfege', 'fixed', 'Do Re Mi♭ Fa Sol La Si♭'],
  ['dorian', 'sargam', 'movable', 'Sa Re ga Ma Pa Dha ni'],
  ['lydian-sharp-2-sharp-6', 'interval', 'movable', 'R A2 M3 A4 P5 A6 M7'],
  ['lydian-sharp-2-sharp-6', 'solfege', 'movable', 'Do Ri Mi Fi Sol Li Ti'],
  ['ultralocrian', 'interval', 'movable', 'R m2 m3 d4 d5 m6 d7'],
  ['ultralocrian', 'solfege', 'movable', 'Do Ra Me Mi Se Le La'],
  ['locrian-double-flat-3-7', 'solfege', 'movable', 'Do Ra Re Fa Se Le La'],
  ['chromatic', 'sargam', 'movable', 'Sa re Re ga Ga Ma Ma♯ Pa dha Dha ni Ni'],
])('C %s as %s (%s do) reads %s', (scaleId, mode, solfege, labels) => {
  expect(labelScale(neckScale('C', scaleId), mode, solfege).join(' ')).toBe(labels);
});

test('in every key, scale and mode, each note has a label of its own', () => {
  for (const { key, scale } of EVERY_KEY_AND_SCALE) {
    for (const [mode, solfege] of [...LABEL_MODES.map((mode) => [mode, 'movable']), ['solfege', 'fixed']]) {
      const labels = labelScale(spellScale(key, scale), mode, solfege);
      expect(new Set(labels.filter((label) => /^[\w#♯♭]{1,5}$/.test(label))).size).toBe(
        scale.intervals.length,
      );
    }
  }
});
