/** Returns the state option of openPreview, with one bookmark for each of titles. */
export function buildBookmarkState(titles) {
  const items = titles.map((title, position) => ({
    id: `bookmark${position}`,
    title,
    url: `https://${title.replace(/\W/g, '').slice(0, 60).toLowerCase() || 'site'}.example/`,
    position,
    createdAt: '2027-01-01T00:00:00.000Z',
  }));
  return { bookmarks: { items } };
}
