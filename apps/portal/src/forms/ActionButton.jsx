import { Alert, Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';

/** Runs `action`, and shows under itself why that failed. */
export function ActionButton({ action, children }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: action });
  return (
    <>
      <Button variant="outlined" disabled={isPending} onClick={() => mutate()}>
        {children}
      </Button>
      {error && <Alert severity="error">{error.message}</Alert>}
    </>
  );
}
