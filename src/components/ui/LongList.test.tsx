import { act, render } from '@testing-library/react-native';
import { Text } from 'react-native';

import { LongList } from './LongList';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const NUMBERS = Array.from({ length: 60 }, (_, i) => i);
const listOf = (data) => <LongList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;

test('a row’s size that arrives after the row has gone is ignored', () => {
  const view = render(listOf(NUMBERS));
  let row = view.getByText('5');
  while (!row.props.onLayout) row = row.parent;
  const { onLayout } = row.props;
  view.rerender(listOf([0]));
  expect(() => act(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } }))).not.toThrow();
});
