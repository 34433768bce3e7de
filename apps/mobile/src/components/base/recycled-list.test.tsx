import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecycledList } from './recycled-list';

const listOf = rows => <RecycledList data={rows} renderItem={({ item }) => <Text>{item}</Text>} />;

function cellAround(node) {
  return node.props.onLayout ? node : cellAround(node.parent);
}

it('passes over the size of a row that has gone since it was measured', () => {
  render(listOf(['Hall', 'Bar', 'Spa']));
  const { onLayout } = cellAround(screen.getByText('Spa')).props;
  screen.rerender(listOf(['Hall']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 40 } } })).not.toThrow();
});
