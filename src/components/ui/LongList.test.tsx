import { act, render } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Text } from 'react-native';

import { LongList } from './LongList';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const NUMBERS = Array.from({ length: 60 }, (_, i) => i);
const listOf = (data) => (
  <LongList data={data} getItemType={(item) => item % 2} renderItem={({ item }) => <Text>{item}</Text>} />
);

test('a row’s size that arrives after the row has gone is ignored', () => {
  const view = render(listOf(NUMBERS));
  let row = view.getByText('5');
  while (!row.props.onLayout) row = row.parent;
  const { onLayout } = row.props;
  view.rerender(listOf([0]));
  expect(() => act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } }))).not.toThrow();
});

test('however the rows are shuffled and cut while it scrolls, it shows only rows that it has', () => {
  const change = fc.tuple(fc.shuffledSubarray(NUMBERS), fc.nat(2700));
  const view = render(listOf(NUMBERS));
  const scroller = view.UNSAFE_getByType('RCTScrollView');
  for (const [data, y] of fc.sample(change, { seed: 1, numRuns: 60 })) {
    act(() => scroller.props.onScroll({ nativeEvent: { contentOffset: { y } } }));
    view.rerender(listOf(data));
    const shown = view.queryAllByText(/./).map(({ props }) => props.children);
    expect(data).toEqual(expect.arrayContaining(shown));
  }
});
