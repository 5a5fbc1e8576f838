import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { renderComponent } from '../../../test/render-component';
import { RowList } from './RowList';

const ROWS = ['first', 'second', 'third'].map((key) => ({ key, kind: 'text' }));
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 40 } } };

/** Pressing a row removes the others. */
function ShrinkingList() {
  const [rows, setRows] = useState(ROWS);
  return <RowList data={rows} renderItem={({ item }) => <Text onPress={() => setRows([item])}>{item.key}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test.each([
  ['removed', 'first'],
  ['moved', 'third'],
])('a late layout event for a %s row does not throw', async (_change, remainingKey) => {
  await renderComponent(<ShrinkingList />);
  const handleLayout = findLayoutHandler(await screen.findByText('third'));

  fireEvent.press(screen.getByText(remainingKey));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
