import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SearchableList } from '../components/SearchableList';

function renderList() {
  render(
    <SearchableList
      items={['Bass', 'Bell', 'Pad']}
      pageSize={2}
      searchLabel="Search presets"
      getText={(name) => name}
      renderItems={(names) => <Text>{names.join()}</Text>}
    />,
  );
}

test('"Show more" adds the next page', () => {
  renderList();

  fireEvent.press(screen.getByRole('button', { name: 'Show more (1)' }));

  expect(screen.getByText('Bass,Bell,Pad')).toBeOnTheScreen();
});

test('the search finds an item past the first page', () => {
  renderList();

  fireEvent.changeText(screen.getByPlaceholderText('Search presets'), 'pad');

  expect(screen.getByText('Pad')).toBeOnTheScreen();
});
