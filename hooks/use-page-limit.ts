import { useState } from "react";

const PAGE_SIZE = 60;

interface PageLimit {
  limit: number;
  /** Raises the limit by a page, unless `rowCount` shows that the list is complete. */
  loadMore: (rowCount: number | undefined) => void;
}

/** A growing row limit for a long list. It starts again when `listKey`, the filters, changes. */
export function usePageLimit(listKey: string): PageLimit {
  const [page, setPage] = useState({ listKey, limit: PAGE_SIZE });
  const limit = page.listKey === listKey ? page.limit : PAGE_SIZE;
  return {
    limit,
    loadMore: (rowCount) => {
      if (rowCount === limit) setPage({ listKey, limit: limit + PAGE_SIZE });
    },
  };
}
