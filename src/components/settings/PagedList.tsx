import { type ReactNode, useState } from 'react';

import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: readonly Item[];
  initialCount?: number;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** A list group that shows its first rows, so that what follows it stays within reach. */
export function PagedList<Item>({
  items,
  initialCount = PAGE_SIZE,
  renderItem,
}: PagedListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <ListGroup>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          trailingIcon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
