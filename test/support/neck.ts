/** Reads a rendered neck as an eye would: where each fret's button is, and what is drawn there. */
import { LAYERS, readFigures, readLabels, type Layer } from './lettering';

export type { Layer };

export function readNeck(neck, flatten) {
  const pathOf = (testID: string): string =>
    neck.queryByTestId(testID, { includeHiddenElements: true })?.props.d ?? '';

  /** Each string is a row of buttons that share its width equally. */
  const frets = () =>
    neck.getAllByTestId('string').flatMap((row, i) => {
      const { left, width: length, height, flexDirection } = flatten(row.props.style);
      const names = row
        .findAll(({ type }) => type === 'View')
        .flatMap(({ props }) => props['aria-label'] ?? []);
      if (flexDirection === 'row-reverse') names.reverse();
      const width = length / names.length;
      return names.map((name, column) => ({
        spot: name.replace(/String (\d), fret (\d+).*/, '$1:$2'),
        box: { left: left + column * width, top: i * height, width, height },
      }));
    });

  return {
    boxOf: ({ string, fret }) => frets().find(({ spot }) => spot === `${string}:${fret}`).box,

    labels: (layer: Layer = 'dots'): string[] =>
      LAYERS[layer].flatMap((paint) => readLabels(pathOf(`${paint}-labels`)).map(({ text }) => text)),

    /** "string:fret label" for each dot, with [square], <pointed> and outlined* ones marked so. */
    markers(layer: Layer = 'bright'): string[] {
      const all = frets();
      const spotOf = ({ x, y }) =>
        all.find(
          ({ box }) => x > box.left && x < box.left + box.width && y > box.top && y < box.top + box.height,
        )?.spot;
      const outlined = layer === 'badge' ? [] : readFigures(pathOf('outline')).map(spotOf);
      return LAYERS[layer].flatMap((paint) => {
        const labels = new Map(
          readLabels(pathOf(`${paint}-labels`)).map((label) => [spotOf(label), label.text]),
        );
        return (pathOf(`${paint}-dots`).match(/M[^M]*/g) ?? []).map((dot) => {
          const spot = spotOf(readFigures(dot)[0]);
          const [open, close] = dot.includes('a4 4') ? '[]' : dot.includes('l') ? '<>' : ['', ''];
          return `${spot} ${open}${labels.get(spot) ?? ''}${close}${outlined.includes(spot) ? '*' : ''}`.trim();
        });
      });
    },
  };
}
