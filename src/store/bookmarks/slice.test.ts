import {
  bookmarkAdded,
  bookmarkDeleted,
  bookmarkMoved,
  bookmarkRestored,
  bookmarksReducer,
} from './slice';

const initialState = ['a', 'b', 'c']
  .map(title => bookmarkAdded({ title, url: `https://${title}.example/` }))
  .reduce(bookmarksReducer, undefined);
const middleBookmark = initialState.items[1];

function getOrderAfter(...actions) {
  return actions
    .reduce(bookmarksReducer, initialState)
    .items.map(({ position, title }) => `${position}:${title}`);
}

test('appends each new bookmark', () => {
  expect(getOrderAfter()).toEqual(['0:a', '1:b', '2:c']);
});

test('closes the gap in the positions after a deletion', () => {
  expect(getOrderAfter(bookmarkDeleted(middleBookmark.id))).toEqual([
    '0:a',
    '1:c',
  ]);
});

test('restores a deleted bookmark at its former position', () => {
  expect(
    getOrderAfter(
      bookmarkDeleted(middleBookmark.id),
      bookmarkRestored(middleBookmark),
    ),
  ).toEqual(['0:a', '1:b', '2:c']);
});

test.each([
  [0, 2, ['0:b', '1:c', '2:a']],
  [2, 0, ['0:c', '1:a', '2:b']],
])('moves index %i to index %i', (fromIndex, toIndex, expectedOrder) => {
  expect(getOrderAfter(bookmarkMoved({ fromIndex, toIndex }))).toEqual(
    expectedOrder,
  );
});

test('does not restore a bookmark whose URL was bookmarked again', () => {
  expect(
    getOrderAfter(
      bookmarkDeleted(middleBookmark.id),
      bookmarkAdded({ title: 'new', url: middleBookmark.url }),
      bookmarkRestored(middleBookmark),
    ),
  ).toEqual(['0:a', '1:c', '2:new']);
});
