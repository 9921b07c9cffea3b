import { Button, Stack } from '@mui/material';
import { useListPaginationContext } from 'react-admin';

/** The server gives no totals, so a list can only step back and forth. */
export function CursorPagination() {
  const { page, setPage, hasNextPage } = useListPaginationContext();
  if (page === 1 && !hasNextPage) return null;
  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'flex-end', py: 1 }}>
      <Button disabled={page === 1} onClick={() => setPage(page - 1)}>
        Previous
      </Button>
      <Button disabled={!hasNextPage} onClick={() => setPage(page + 1)}>
        Next
      </Button>
    </Stack>
  );
}
