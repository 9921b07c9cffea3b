import { Button, Typography } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../api.js';
import { Loaded } from './Loaded.jsx';
import { PlainTable } from './PlainTable.jsx';

const PAGE_SIZE = 50;
export const REFRESH_MS = 3000;

/** A newest-first route as a table. It follows new rows until older pages are opened. */
export function LogTable({ path, filter, label, columns, empty }) {
  const query = useInfiniteQuery({
    queryKey: ['log', path, filter],
    queryFn: ({ pageParam }) =>
      api(path, { searchParams: { ...filter, limit: PAGE_SIZE, ...pageParam } }),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
    refetchInterval: ({ state }) => (state.data?.pages.length > 1 ? false : REFRESH_MS),
  });

  return (
    <Loaded query={query}>
      {({ pages }) =>
        pages[0].items.length === 0 ? (
          <Typography>{empty}</Typography>
        ) : (
          <>
            <PlainTable label={label} columns={columns} records={pages.flatMap((p) => p.items)} />
            {query.hasNextPage && (
              <Button disabled={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
                Show older
              </Button>
            )}
          </>
        )
      }
    </Loaded>
  );
}
