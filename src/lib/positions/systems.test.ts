import * as fc from 'fast-check';

import { SCALES, scaleById } from '@/data/scales';
import { neckScaleOf } from '@/lib/neckScale';
import { anyNeckScale, neckScale, opensOf, positionsOf, REAL_TUNINGS, tab } from '@test/music';

import * as ring from './ring';
import { NO_FIT, positionsFor } from './systems';

const tabsOf = ({ offers }) => offers.map(({ positions }) => positions.map(tab));
const offered = ({ offers }) => offers.filter(({ reason }) => !reason).map(({ name }) => name);
const SEMITONES_APART = [40, 41, 42, 43, 44, 45, 46, 47];

describe('what is offered', () => {
  test.each([
    ['major', 'guitar-standard', 'CAGED, 3NPS, Open'],
    ['major', 'guitar-drop-c', 'CAGED, 3NPS, Open'],
    ['major', 'guitar-open-g', 'Positions, 3NPS, Open'],
    ['major', 'seven-string-standard', '3NPS, Boxes, Open'],
    ['major', 'bass-standard', '3NPS, Boxes, Open'],
    ['minor-blues', 'baritone-standard', 'Pentatonic boxes, CAGED, Open'],
    ['minor-blues', 'eight-string-standard', 'Pentatonic boxes, Open'],
    ['bebop-dominant', 'guitar-standard', 'CAGED, Open'],
    ['bebop-dominant', 'bass-standard', 'Boxes, Open'],
  ])('%s on %s offers %s, and the first is the default', (scaleId, tuningId, names) => {
    const setup = neckScale('C', scaleId, tuningId);
    expect(offered(setup).join(', ')).toBe(names);
    expect(positionsFor(setup.offers, null)).toBe(setup.offers.find(({ reason }) => !reason).positions);
  });

  test('a system that the scale rules out says why, and gives way to the default', () => {
    const { offers } = neckScale('A', 'minor-pentatonic');
    expect(offers.find(({ system }) => system === '3nps').reason).toBe('Needs a 7-note scale');
    expect(positionsFor(offers, '3nps')[0].name).toBe('Box 1');
  });

  test('boxes stand in where pentatonic ones do not fit', () => {
    const setup = neckScaleOf('C', scaleById('minor-pentatonic'), [40, 52, 64, 76]);
    expect(setup.offers[0].reason).toBe(NO_FIT);
    expect(offered(setup)).toEqual(['Boxes', 'Open']);
  });

  test('the open position is not the default even where nothing else fits', () => {
    const setup = neckScaleOf('C', scaleById('minor-pentatonic'), SEMITONES_APART);
    expect(offered(setup)).toEqual(['Open']);
    expect(positionsFor(setup.offers, null)).toEqual([]);
    expect(positionsFor(setup.offers, 'open')).toHaveLength(1);
  });

  test('a tuning with fewer than five different hand positions offers those', () => {
    const { offers } = neckScaleOf('C', scaleById('augmented'), [30, 31, 32, 33]);
    expect(positionsFor(offers, 'box').map(tab)).toEqual(['5/5/7/7', '6/8/8/10', '1/1/3/3', '2/4/4/6']);
  });

  test('a system is worked out when it is first asked for, and only then', () => {
    const search = jest.spyOn(ring, 'cheapestRing');
    const { offers } = neckScale('G', 'major');
    positionsFor(offers, '3nps');
    expect(search).not.toHaveBeenCalled();
    expect(positionsFor(offers, 'caged')).toBe(positionsFor(offers, null));
    expect(search).toHaveBeenCalledTimes(1);
    search.mockRestore();
  });
});

describe('patterns ignore octaves', () => {
  test('Nashville tuning has the standard patterns and letters, at its own pitches', () => {
    for (const scale of SCALES) {
      expect(tabsOf(neckScaleOf('E', scale, REAL_TUNINGS.Nashville))).toEqual(
        tabsOf(neckScale('E', scale.id)),
      );
    }
    const [ePattern] = positionsFor(
      neckScaleOf('A', scaleById('minor-pentatonic'), REAL_TUNINGS.Nashville).offers,
      'caged',
    ).slice(3);
    expect(ePattern.name).toBe('CAGED 4 (E)');
    expect(ePattern.cells.map(({ midi }) => midi)).toEqual([57, 60, 62, 64, 67, 69, 72, 74, 64, 67, 69, 72]);
  });

  test('moving any string by an octave changes no fret', () => {
    fc.assert(
      fc.property(anyNeckScale, fc.nat(), (setup, pick) => {
        const moved = setup.opens.map((open, row) => (row === pick % setup.opens.length ? open + 12 : open));
        expect(tabsOf(neckScaleOf(setup.key, setup.scale, moved))).toEqual(tabsOf(setup));
      }),
      { seed: 3, numRuns: 100 },
    );
  });
});

test.each([
  ['guitar-drop-d', 'guitar-standard', 'caged'],
  ['bass-drop-d', 'bass-standard', 'box'],
  ['seven-string-drop-a', 'seven-string-standard', 'box'],
  ['eight-string-drop-e', 'eight-string-standard', 'box'],
])('in %s the upper strings keep the patterns of %s', (dropped, standard, system) => {
  const lowest = opensOf(standard).length;
  const upper = ({ cells }) =>
    cells.filter(({ string }) => string < lowest).map(({ string, fret }) => `${string}:${fret % 12}`);
  for (const { id } of SCALES.filter((scale) => system === 'caged' || !scale.pentatonicBoxes)) {
    expect(positionsOf(system, 'F', id, dropped).map(upper)).toEqual(
      positionsOf(system, 'F', id, standard).map(upper),
    );
  }
});

test('a blue note goes where it widens the box least, and at either end where it widens nothing', () => {
  const blues = SCALES.filter(({ blueNote }) => blueNote !== undefined);
  const span = (frets) => Math.max(...frets) - Math.min(...frets);
  fc.assert(
    fc.property(anyNeckScale, fc.constantFrom(...blues), ({ key, opens }, scale) => {
      const { root, offers } = neckScaleOf(key, scale, opens);
      const isBlue = (midi) => (midi - root) % 12 === scale.intervals[scale.blueNote];
      for (const { cells, fretMin, fretMax } of offers[0].positions) {
        const plain = cells.filter(({ midi }) => !isBlue(midi));
        let ways = [plain.map(({ fret }) => fret)];
        for (let i = 1; i < plain.length - 1; i += 2) {
          if (!isBlue(plain[i].midi + 1)) continue;
          ways = ways.flatMap((frets) =>
            [plain[i].fret + 1, plain[i + 1].fret - 1].map((blue) => [...frets, blue]),
          );
        }
        expect(fretMax - fretMin).toBe(Math.min(...ways.map(span)));
        expect(isBlue(cells[0].midi - 1) && cells[0].fret > fretMin).toBe(false);
        expect(isBlue(cells.at(-1).midi + 1) && cells.at(-1).fret < fretMax).toBe(false);
      }
    }),
    { seed: 5, numRuns: 400 },
  );
});
