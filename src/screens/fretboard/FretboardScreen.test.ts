import { launch } from '@test/app';

const A_PENTATONIC = { keyName: 'A', scaleId: 'minor-pentatonic' };

test('the key, scale and labels come back after a restart, and a twin key is remembered as chosen', async () => {
  let app = await launch();
  await app.press(/^Key: /, 'D♯', /^Labels: /, 'Sargam');
  app = await app.restart();
  expect(app.getByText('D♯ major is written as E♭ major')).toBeTruthy();
  expect(app.dots()).toContain('Dha');
  await app.press(/^Scale: /);
  await app.enter('Search scales', 'zzz');
  expect(app.getByText('No scales match')).toBeTruthy();
  await app.enter('Search scales', ' AEOLIAN');
  await app.press(/^Natural minor, /, /^Labels: /, 'Notes');
  expect(app.dots()).toContain('D♯');
  expect(app.queryByText(/is written as/)).toBeNull();
});

test('a bracket chooses its position, the neck grows to hold it, and a second tap goes back', async () => {
  const app = await launch({ settings: { ...A_PENTATONIC, fretCount: 12 } });
  expect(app.queryByLabelText(/fret 13,/)).toBeNull();
  await app.press('Box 3, frets 9 to 13');
  expect(app.dots('bright')).toHaveLength(12);
  expect(app.getByLabelText('String 2, fret 13, C5')).toBeTruthy();
  await app.press('Box 3, frets 9 to 13');
  expect(app.getByLabelText('Position: All')).toBeTruthy();
  expect(app.queryAllByLabelText(/fret 13,/)).toEqual([]);
});

test('a fret outside the scale sounds, and shows its name for a moment', async () => {
  const app = await launch({ settings: { keyName: 'F' } });
  await app.press('String 5, fret 6, E♭3');
  expect([app.engine.taps[0].midi, app.queryAllByText('E♭3').length]).toEqual([51, 1]);
  await app.wait(1.3);
  expect(app.queryByText('E♭3')).toBeNull();
});

test('with All chosen, Play position plays position 1 at the set tempo, and ends by itself', async () => {
  const app = await launch({ settings: A_PENTATONIC });
  await app.press(/^Play options: /);
  await app.enter('Tempo', '150');
  await app.press('Close', 'Play position');
  await app.wait(6);
  expect(app.notesHeard().join(' ')).toBe(
    '45 48 50 52 55 57 60 62 64 67 69 72 69 67 64 62 60 57 55 52 50 48 45',
  );
  expect(app.engine.heard()[1].when - app.engine.heard()[0].when).toBeCloseTo(0.2);
  expect([app.queryByLabelText('Stop'), app.isAwake()]).toEqual([null, false]);
});

test('changing key or position, leaving, or going to the background leaves no note playing', async () => {
  const app = await launch();
  const changes = [
    () => app.press(/^Key: /, 'G'),
    () => app.press(/^CAGED 2 \(A\), frets/),
    () => app.press(/^Position: /, '3NPS'),
    () => app.press(/^Scale: /, 'Back'),
    () => app.moveTo('background'),
  ];
  for (const change of changes) {
    await app.press('Play all');
    await app.wait(0.5);
    await change();
    expect(app.engine.heard(app.engine.now() + 99)).toEqual(app.engine.heard());
    expect(app.queryByLabelText('Stop')).toBeNull();
  }
});

test('without sound the hint shows and the highlight still moves', async () => {
  const app = await launch({ settings: A_PENTATONIC });
  await app.press('Play position');
  await app.run(() => app.engine.setAvailable(false));
  await app.wait(0.5);
  expect(app.getByText('Sound is off')).toBeTruthy();
  expect(app.isLit({ string: 6, fret: 8 })).toBe(true);
});

test('a playing note renders nothing', async () => {
  const app = await launch();
  await app.press('Play position');
  await app.wait(0.2);
  const drawn = () => app.UNSAFE_root.findAll(() => true).map(({ props }) => props);
  const before = drawn();
  await app.wait(3);
  expect(drawn().filter((props, i) => props !== before[i])).toHaveLength(0);
});

test('unreadable storage gives the default neck and a toast', async () => {
  const app = await launch({ settings: '{"keyName":"G' });
  expect(app.getByLabelText('Key: C')).toBeTruthy();
  expect(app.getByText(/^Couldn’t read or save/)).toBeTruthy();
});

test('the highlight follows the neck after it is mirrored and resized', async () => {
  const app = await launch({ settings: A_PENTATONIC });
  await app.press('Settings');
  await app.flip('Left-handed mode');
  await app.press('Back', 'Instrument', 'Bass', 'Back', 'Play position');
  await app.wait(0.2);
  expect(app.isLit({ string: 4, fret: 5 })).toBe(true);
});

test('a tempo that is typed counts even when the picker is closed with the keyboard still up', async () => {
  const app = await launch();
  await app.press(/^Play options: /);
  await app.run(() => app.fireEvent.changeText(app.getByLabelText('Tempo'), '140'));
  await app.press('Close');
  expect(app.getByLabelText('Play options: 140 BPM')).toBeTruthy();
});

test('left-handed, the highlight is on the first note when the neck grows under it', async () => {
  const app = await launch({
    settings: { leftHanded: true, fretCount: 12, positionSystem: '3nps', playBpm: 30 },
  });
  await app.press('Play all');
  for (let frame = 0; frame < 2; frame++) await app.wait(0.1);
  expect(app.isLit({ string: 6, fret: 8 })).toBe(true);
});

test.each([false, true])(
  'each label is on its own fret and only roots are square (left-handed: %s)',
  async (leftHanded) => {
    const app = await launch({
      settings: { ...A_PENTATONIC, positionSystem: 'penta', positionIndex: 1, showChord: false, leftHanded },
    });
    expect(app.markers().sort().join(', ')).toBe(
      '1:5 [A], 1:8 C, 2:5 E, 2:8 G, 3:5 C, 3:7 D, 4:5 G, 4:7 [A], 5:5 D, 5:7 E, 6:5 [A], 6:8 C',
    );
    expect(app.markers('dim')).toEqual(expect.arrayContaining(['2:10 [A]', '6:3 G']));
  },
);

test('of an enlarged neck only the frets in view are drawn, and the rest are once they are scrolled to', async () => {
  const app = await launch({ settings: { positionSystem: 'caged', positionIndex: 1 } });
  expect(app.markers('dots')).not.toContain('1:24 E');
  const nativeEvent = { contentOffset: { x: 4000 }, layoutMeasurement: { width: 718 } };
  await app.run(() => app.fireEvent.scroll(app.getByLabelText(/^String 1, fret 0,/), { nativeEvent }));
  expect(app.markers('dots')).toContain('1:24 E');
  expect(app.getByLabelText('String 1, fret 24, E6')).toBeTruthy();
});
