/** Partitions `items` into the sequences that `successors`, a one-to-one acyclic map, links. */
export function collectChains<Item>(items: Item[], successors: Map<Item, Item>): Item[][] {
  const linkedItems = new Set(successors.values());
  return items
    .filter((item) => !linkedItems.has(item))
    .map((first) => {
      const chain = [first];
      for (let next = successors.get(first); next; next = successors.get(next)) chain.push(next);
      return chain;
    });
}
