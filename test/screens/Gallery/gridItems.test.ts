import { splitGridItems } from '../../../src/screens/Gallery/gridItems';

const [first, second, third] = ['a', 'b', 'c'].map((id) => ({ id, sha256: id }));
const addendum = { id: 'addendum', addendumNumber: 1 };

test('a hinge divides the photos in half, with the odd one before it', () => {
  expect(splitGridItems([first, second, third])).toEqual([[first, second], [third]]);
});

test('an addendum stays on the same side of the hinge as its title', () => {
  expect(splitGridItems([first, addendum, second, third])).toEqual([
    [first],
    [addendum, second, third],
  ]);
});
