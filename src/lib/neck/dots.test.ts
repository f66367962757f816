import * as fc from 'fast-check';

import { readFigures, readLabels } from '@test/lettering';
import { anyNeckScale } from '@test/music';

import { LABEL_MODES, SOLFEGE_MODES } from '@/lib/theory/labels';
import { chordsOver } from '@/lib/theory/playedOver';

import { drawDots } from './dots';
import { fitNeck, neckGeometry } from './geometry';
import { widthOf } from './lettering';
import { markScale } from './markers';

const fit = (width, frets = 24, strings = 6, span?) =>
  fitNeck({ width: width - 32, height: 265 }, { strings, frets, withBrackets: true, span });

test('the whole neck fits from 750 points of width, and frets 0 to 12 from 360', () => {
  for (let width = 360; width < 1400; width++) {
    for (let frets = 12; frets <= 24; frets++) {
      const inView = Math.floor((width - 32) / fit(width, frets).fretWidth);
      expect(inView).toBeGreaterThanOrEqual(width < 750 ? 13 : frets + 1);
    }
  }
});

test('every label says what its marker says, at 13 points or more, inside its dot and on its fret', () => {
  const setups = fc.record({
    neckScale: anyNeckScale,
    labelMode: fc.constantFrom(...LABEL_MODES),
    solfegeMode: fc.constantFrom(...SOLFEGE_MODES),
    width: fc.constantFrom(320, 360, 750, 1180),
    span: fc.constantFrom(undefined, 5),
    mirrored: fc.boolean(),
    alone: fc.boolean(),
    pick: fc.nat(12),
  });
  const check = ({ neckScale, width, span, mirrored, alone, pick, ...modes }) => {
    const { opens } = neckScale;
    const geometry = neckGeometry({ opens, frets: 24, mirrored, ...fit(width, 24, opens.length, span) });
    const chord = Object.values(chordsOver(neckScale)).flat()[pick];
    const markerAt = markScale(neckScale, {
      ...modes,
      ...(chord && { chord, alone, arpeggio: 'everywhere' }),
    });
    const spots = geometry.spotsOf({ fretMin: 9, fretMax: 12 });
    const drawn = Object.values(drawDots(geometry, spots, markerAt).layers).flatMap(({ dots, labels }) =>
      readLabels(labels).map((label) => {
        const spot = geometry.spotAt(label.x, label.y);
        const dot = readFigures(dots).find(({ x, y }) => geometry.spotAt(x, y) === spot);
        expect(label.size).toBeGreaterThanOrEqual(13);
        expect(label.left).toBeGreaterThan(dot.left);
        expect(label.left + label.width).toBeLessThan(dot.left + dot.width);
        expect(Math.abs(label.y - dot.y)).toBeLessThan(0.25 * label.size);
        expect(dot.width).toBeLessThan(geometry.fretWidth);
        return `${spot.string}:${spot.fret} ${label.text}`;
      }),
    );
    const wanted = spots.flatMap((spot) =>
      markerAt(spot)?.label ? `${spot.string}:${spot.fret} ${markerAt(spot).label}` : [],
    );
    expect(drawn.sort()).toEqual(wanted.sort());
  };
  fc.assert(fc.property(setups, check), { seed: 17, numRuns: 200 });
});

test('every bracket’s title can be drawn', () => {
  const check = ({ offers }) =>
    offers.every(({ positions }) => positions.every(({ name }) => widthOf(`${name} · 1–9 Frets`) > 0));
  fc.assert(fc.property(anyNeckScale, check), { seed: 17, numRuns: 60 });
});
