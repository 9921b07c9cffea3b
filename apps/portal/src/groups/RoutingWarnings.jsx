import { Alert } from '@mui/material';
import { sourceOf } from '@secops/core/sources/registry.js';
import { useQuery } from '@tanstack/react-query';

import { api } from '../api.js';

// A phone can sign in or out at any time, and that changes who can be reached.
const REFRESH_MS = 5000;

/** One warning for each connected source whose alerts would reach nobody. */
export function RoutingWarnings() {
  const { data, error } = useQuery({
    queryKey: ['routing'],
    queryFn: () => api('/routing'),
    refetchInterval: REFRESH_MS,
  });
  const messages = error
    ? [`Could not check whom alerts would reach. ${error.message}`]
    : (data?.warnings.map(({ source, message }) => `${sourceOf(source).name}: ${message}`) ?? []);
  return messages.map((message) => (
    <Alert key={message} severity="warning" sx={{ mt: 2 }} data-testid="routing-warning">
      {message}
    </Alert>
  ));
}
