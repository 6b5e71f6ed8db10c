import { useState } from 'react';

const PAGE_SIZE = 30;

type Pagination = { limit: number; loadMore: (loaded: number) => void; reset: () => void };

/** How many rows of a long list to read: only as many as have been scrolled to. */
export function usePagination(): Pagination {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return {
    limit,
    loadMore(loaded) {
      if (loaded >= limit) setLimit(limit + PAGE_SIZE);
    },
    reset: () => setLimit(PAGE_SIZE),
  };
}
