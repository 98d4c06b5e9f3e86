/** Returns items with the highest first score first; later scores break ties, then the input order. */
export function sortByScores<Item>(
  items: Item[],
  getScores: (item: Item) => (number | boolean)[],
): Item[] {
  return items
    .map((item, index) => ({
      item,
      scores: [...getScores(item).map(Number), -index],
    }))
    .sort((first, second) => {
      const index = first.scores.findIndex(
        (score, scoreIndex) => score !== second.scores[scoreIndex],
      );
      return index < 0 ? 0 : second.scores[index] - first.scores[index];
    })
    .map(({ item }) => item);
}
