jest.mock('expo-audio', () => jest.requireActual('./simulatedAudio'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList lays its rows out by measuring, which Jest cannot do.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});

jest.useFakeTimers();

// React and React Native report misuse on the console, so a test that logs there fails.
const KNOWN = /InteractionManager has been deprecated/; // react-native-modal still calls it
let messages: string[] = [];
console.error = console.warn = (...parts) => void messages.push(parts.join(' ').slice(0, 600));
afterEach(() => {
  const unexpected = messages.filter((message) => !KNOWN.test(message));
  messages = [];
  expect(unexpected).toEqual([]);
});
