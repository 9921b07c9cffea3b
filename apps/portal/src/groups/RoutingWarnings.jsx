import { Alert } from '@mui/material';
import { sourceOf } from '@secops/core/sources/registry.js';
import { useQuery } from '@tanstack/react-query';

import { api } from '../api.js';

// A phone can sign in or out at any time, and that changes who can be reached.
const REFRESH_MS = 5000;

/** Names each connected source whose alerts would reach nobody. */
export function RoutingWarnings() {
  const { data, error } = useQuery({
    queryKey: ['routing'],
    queryFn: () => api('/routing'),
    refetchInterval: REFRESH_MS,
  });
  const lines = error
    ? [`Could not check whom alerts would reach. ${error.message}`]
    : (data?.warnings.map(({ source, message }) => `${sourceOf(source).name}: ${message}`) ?? []);
  if (lines.length === 0) return null;
  return (
    <Alert severity="warning" sx={{ mt: 2 }} data-testid="routing-warning">
      {lines.map((line) => (
        <div key={line}>{line}</div>
      ))}
    </Alert>
  );
}
