/** Launches the real app, freshly loaded, on a recording engine and an in-memory storage. */
import { createMemoryStorage } from './memoryStorage';
import { readNeck, type Layer } from './neck';
import { createRecordingEngine } from './recordingEngine';

type Testing = typeof import('@testing-library/react-native/pure');
type Storage = ReturnType<typeof createMemoryStorage>;

let quit = () => {};

afterEach(() => quit());

/** Forgets every loaded module, as a restart does, and plugs in the stand-ins. */
export function freshDevice(storage: Storage) {
  quit();
  quit = () => {};
  jest.clearAllTimers();
  jest.resetModules();
  const engine = createRecordingEngine();
  const keepAwake = {
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
  };
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('@/services/audio/engine', () => ({ engine }));
  jest.doMock('expo-keep-awake', () => keepAwake);
  return { engine, keepAwake };
}

export async function launch(stored: Record<string, unknown> = {}, storage = createMemoryStorage(stored)) {
  const { engine, keepAwake } = freshDevice(storage);
  const { act, fireEvent, render, within }: Testing = jest.requireActual(
    '@testing-library/react-native/pure',
  );
  const { AppState, StyleSheet } = jest.requireActual('react-native');
  const appStateListeners: ((state: string) => void)[] = [];
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.push(listener as never);
    return { remove() {} };
  });
  const App = jest.requireActual('../../App').default;
  const view = render(jest.requireActual('react').createElement(App));
  quit = view.unmount;
  const run = (action: () => unknown) => act(async () => void action());
  await run(() => {});

  const animatedStyle = (testID: string) =>
    jest.requireActual('react-native-reanimated').getAnimatedStyle(view.getByTestId(testID));
  // Android's switch calls its value `on`.
  const isOn = (label: string) =>
    view.getByLabelText(label).props.value ?? view.getByLabelText(label).props.on;
  const neck = () => readNeck(within(view.getByTestId('neck')), StyleSheet.flatten);

  return {
    ...view,
    engine,
    keepAwake,
    storage,
    within,
    fireEvent,
    run,
    boxOf: (fret: { string: number; fret: number }) => neck().boxOf(fret),
    isOn,
    animatedStyle,
    restart: () => launch({}, storage),
    /** Presses the controls with these names in turn; of two with one name, the one on top. */
    async press(...labels: (string | RegExp)[]) {
      for (const label of labels) await run(() => fireEvent.press(view.getAllByLabelText(label).at(-1)!));
    },
    async enter(label: string, text: string) {
      await run(() => fireEvent.changeText(view.getByLabelText(label), text));
      await run(() => fireEvent(view.getByLabelText(label), 'blur'));
    },
    flip: (label: string) => run(() => fireEvent(view.getByLabelText(label), 'valueChange', !isOn(label))),
    wait: (seconds: number) => run(() => engine.advance(seconds)),
    moveTo: (state: string) => run(() => appStateListeners.forEach((listener) => listener(state))),
    dots: (which?: Layer) => neck().labels(which),
    markers: (which?: Layer) => neck().markers(which),
    isAwake: () =>
      keepAwake.activateKeepAwakeAsync.mock.calls.length > keepAwake.deactivateKeepAwake.mock.calls.length,
    notesHeard: () => engine.heard().flatMap((sound) => (sound.kind === 'note' ? [sound.midi] : [])),
    /** Whether the highlight is on this fret. */
    isLit({ string, fret }: { string: number; fret: number }) {
      const { opacity, transform, width, height } = animatedStyle('highlight');
      const cell = neck().boxOf({ string, fret });
      const [x, y] = [transform[0].translateX + width / 2, transform[1].translateY + height / 2];
      return opacity === 1 && x === cell.left + cell.width / 2 && y === cell.top + cell.height / 2;
    },
  };
}
