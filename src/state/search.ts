const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The items that have every word of the query, whatever its case and accents. Their first text is a name, and an exact one comes first. */
export function found<Item>(
  query: string,
  items: readonly Item[],
  textsOf: (item: Item) => readonly string[],
): readonly Item[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return items;
  }
  const matching = items.filter(item => {
    const text = folded(textsOf(item).join(' '));
    return words.every(word => text.includes(word));
  });
  const isExact = (item: Item): boolean =>
    folded(textsOf(item)[0] ?? '') === words.join(' ');
  return [
    ...matching.filter(isExact),
    ...matching.filter(item => !isExact(item)),
  ];
}
