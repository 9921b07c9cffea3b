import { Alert, Button, LinearProgress } from '@mui/material';

/** A query's progress or failure. What was read earlier stays on show when a refresh fails. */
export function Loaded({ query, children }) {
  const retry = (
    <Button color="inherit" onClick={() => query.refetch()}>
      Try again
    </Button>
  );
  return (
    <>
      {query.isPending && <LinearProgress aria-label="Loading" />}
      {query.error && (
        <Alert severity="error" action={retry}>
          {query.error.message}
        </Alert>
      )}
      {query.data && children(query.data)}
    </>
  );
}
