import { fireEvent, render, screen } from '@testing-library/react-native';

import { LIMITS } from '@/constants/limits';
import { showToast, useToast } from '@/stores/toastStore';

import { Stepper } from './Stepper';

// An icon renders again when its font arrives, which is after these tests have ended.
jest.mock('./AppIcon', () => ({ AppIcon: () => null }));

const RULE = 'Enter a whole number from 30 to 300';
const onChange = jest.fn();
const tempo = (value, changesByItself = false) => (
  <Stepper label="Tempo" range={LIMITS.bpm} {...{ value, changesByItself, onChange }} />
);
const input = () => screen.getByLabelText('Tempo');

beforeEach(() => {
  onChange.mockClear();
  showToast(undefined);
});

test('a trainer’s step leaves a field that has the keyboard alone, before and during typing', () => {
  render(tempo(125, true));
  fireEvent(input(), 'focus');
  screen.rerender(tempo(130, true));
  expect(input().props.value).toBe('125');
  fireEvent.changeText(input(), '90');
  screen.rerender(tempo(135, true));
  expect(input().props.value).toBe('90');
  fireEvent(input(), 'blur');
  expect(onChange.mock.calls).toEqual([[90]]);
});

test('a field that is left untouched does not set the tempo back', () => {
  render(tempo(125, true));
  fireEvent(input(), 'focus');
  screen.rerender(tempo(130, true));
  fireEvent(input(), 'blur');
  expect([input().props.value, onChange.mock.calls]).toEqual(['130', []]);
});

test('neither an error nor half-typed text comes back when the value does', () => {
  render(tempo(120));
  fireEvent.changeText(input(), '999');
  fireEvent(input(), 'blur');
  expect(screen.getByText(RULE)).toBeTruthy();
  screen.rerender(tempo(125, true));
  expect(screen.queryByText(RULE)).toBeNull();
  screen.rerender(tempo(120));
  expect(screen.queryByText(RULE)).toBeNull();

  fireEvent.changeText(input(), '9');
  screen.rerender(tempo(100));
  screen.rerender(tempo(120));
  expect(input().props.value).toBe('120');
});

test.each([
  ['with the keyboard, as on a phone', false],
  ['just after losing it, as in a browser', true],
])('a field that closes %s says why it refused', (_, blurs) => {
  render(tempo(100));
  fireEvent.changeText(input(), '96.5');
  if (blurs) fireEvent(input(), 'blur');
  screen.unmount();
  expect([useToast.getState().message, onChange.mock.calls]).toEqual([`Tempo stays at 100. ${RULE}.`, []]);
});

test('a field that closes keeps a good number, and says nothing', () => {
  render(tempo(100));
  fireEvent.changeText(input(), '９６');
  screen.unmount();
  expect([useToast.getState().message, onChange.mock.calls]).toEqual([undefined, [[96]]]);
});
