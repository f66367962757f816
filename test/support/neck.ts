/** Reads a rendered neck as an eye would: where each fret's button is, and what is drawn there. */
export type Layer = 'dots' | 'bright' | 'dim' | 'lit' | 'badge' | 'outline';

export function readNeck(neck, flatten) {
  const groupsOf = (layer: Layer) => neck.queryAllByTestId(layer, { includeHiddenElements: true });
  const propsIn = (group, type: string) =>
    group.findAll((node) => node.type === type).map(({ props }) => props);

  /** Each string is a row of buttons that share its width equally. */
  function frets() {
    const rows = neck.getAllByTestId('string');
    const { width: length } = flatten(neck.getByTestId('board').props.style);
    return rows.flatMap((row, i) => {
      const { height, flexDirection } = flatten(row.props.style);
      const names = propsIn(row, 'View').flatMap(({ accessibilityLabel }) => accessibilityLabel ?? []);
      if (flexDirection === 'row-reverse') names.reverse();
      const width = length / names.length;
      return names.map((name, column) => ({
        place: name.replace(/String (\d), fret (\d+).*/, '$1:$2'),
        box: { left: column * width, top: i * height, width, height },
      }));
    });
  }

  return {
    boxOf: ({ string, fret }) => frets().find(({ place }) => place === `${string}:${fret}`).box,

    labels: (layer: Layer = 'dots'): string[] =>
      groupsOf(layer).flatMap((group) => propsIn(group, 'RNSVGTSpan').map(({ content }) => content)),

    /** "string:fret label" for each dot, with [square], <pointed> and outlined* ones marked so. */
    markers(layer: Layer = 'bright'): string[] {
      const all = frets();
      const placeAt = (x: number, y: number) =>
        all.find(
          ({ box }) => x > box.left && x < box.left + box.width && y > box.top && y < box.top + box.height,
        )?.place;
      const pathOf = (group): string => propsIn(group, 'RNSVGPath')[0].d;
      const placesIn = (group) =>
        [...pathOf(group).matchAll(/M([\d.]+) ([\d.]+)/g)].map(([, x, y]) => placeAt(+x, +y));
      const outlined = layer === 'badge' ? [] : groupsOf('outline').flatMap(placesIn);
      return groupsOf(layer).flatMap((group) => {
        const labels = new Map(
          propsIn(group, 'RNSVGTSpan').map(({ x, y, content }) => [placeAt(x[0], y[0]), content]),
        );
        const [open, close] = pathOf(group).includes('a4 4')
          ? '[]'
          : pathOf(group).includes('l')
            ? '<>'
            : ['', ''];
        return placesIn(group).map((place) =>
          `${place} ${open}${labels.get(place) ?? ''}${close}${outlined.includes(place) ? '*' : ''}`.trim(),
        );
      });
    },
  };
}
