/** Fingers and screen readers on the neck. */
import { launch } from '@test/app';

/** Sends the neck's surface what a phone would. */
function fingerOn(app) {
  const send = (handler, x = 0, y = 0) =>
    app.run(() =>
      app
        .getByTestId('surface')
        .props[handler]({ nativeEvent: { locationX: x, locationY: y, pageX: x, pageY: y } }),
    );
  return {
    land: (x, y) => send('onResponderGrant', x, y),
    move: (x, y) => send('onResponderMove', x, y),
    lift: () => send('onResponderRelease'),
    lose: () => send('onResponderTerminate'),
  };
}
const taps = (app) => app.engine.taps.map(({ midi }) => midi);

test.each([false, true])(
  'a tap at either edge of every fret plays it (left-handed: %s)',
  async (leftHanded) => {
    const app = await launch({ settings: { leftHanded } });
    const finger = fingerOn(app);
    const wanted = [];
    for (let fret = 0; fret <= 24; fret++) {
      const string = 1 + (fret % 6);
      const { left, top, width, height } = app.boxOf({ string, fret });
      for (const [x, y] of [
        [left + 0.1, top + 0.1],
        [left + width - 0.1, top + height - 0.1],
      ]) {
        await finger.land(x, y);
        await finger.lift();
        wanted.push([64, 59, 55, 50, 45, 40][string - 1] + fret);
      }
    }
    expect(taps(app)).toEqual(wanted);
  },
);

test('a fret sounds when the finger lands, and not again when it lifts', async () => {
  const app = await launch();
  const finger = fingerOn(app);
  await finger.land(1, 1);
  await app.wait(0.06);
  expect(taps(app)).toEqual([64]);
  await finger.lift();
  expect(taps(app)).toEqual([64]);
});

test('a swipe plays nothing, whether or not the neck scrolls, and a screen reader is heard after it', async () => {
  const app = await launch();
  const finger = fingerOn(app);
  await finger.land(100, 10);
  await finger.move(120, 10);
  await app.wait(0.2);
  await finger.lift();
  await finger.land(100, 10);
  await finger.lose();
  await app.wait(0.2);
  expect(taps(app)).toEqual([]);
  const fret = app.getByRole('button', { name: 'String 6, fret 5, A2' });
  await app.run(() => fret.props.onAccessibilityTap());
  await app.run(() => fret.props.onClick({ nativeEvent: {} }));
  expect(taps(app)).toEqual([45, 45]);
});

test('a bracket is chosen when the finger lifts, and plays nothing', async () => {
  const app = await launch();
  const finger = fingerOn(app);
  const { left, top } = app.getByLabelText('CAGED 2 (A), frets 2 to 6').props.style;
  await finger.land(left + 1, top + 1);
  await app.wait(0.2);
  expect(app.getByLabelText('Position: All')).toBeTruthy();
  await finger.lift();
  expect([app.getByLabelText('Position: CAGED 2 (A)') && taps(app)]).toEqual([[]]);
});
