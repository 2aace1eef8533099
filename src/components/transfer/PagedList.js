import { useState } from 'react';

import { formatNumber } from '../../lib/text';
import { Button, ListGroup } from '../ui';

const PAGE_SIZE = 50;

/** A ListGroup that grows a page at a time, for lists inside a scroll view. */
export function PagedList({ items, renderItem }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <ListGroup>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatNumber(hiddenCount)} left)`}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
