import { render, screen, userEvent } from '@testing-library/react-native';

import { PagedItems, Text } from '../../../src/components/ui';

function renderItems(items) {
  render(
    <PagedItems items={items} pageSize={2}>
      {(item: string) => <Text key={item}>{item}</Text>}
    </PagedItems>,
  );
}

const getShownItems = () => screen.getAllByText(/^[a-e]$/).map(({ props }) => props.children);

test('only the first page is rendered at first', () => {
  renderItems(['a', 'b', 'c', 'd', 'e']);

  expect(getShownItems()).toEqual(['a', 'b']);
});

test('each press adds a page until every item is shown', async () => {
  renderItems(['a', 'b', 'c', 'd', 'e']);

  await userEvent.press(screen.getByRole('button', { name: 'Show 2 more' }));
  await userEvent.press(screen.getByRole('button', { name: 'Show 1 more' }));

  expect(getShownItems()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('a list that fits one page has no button', () => {
  renderItems(['a', 'b']);

  expect(screen.queryByRole('button')).toBeNull();
});
