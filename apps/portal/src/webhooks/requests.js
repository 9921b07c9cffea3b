import { useMutation, useQuery } from '@tanstack/react-query';
import { useNotify, useRefresh } from 'react-admin';
import { api } from '../api.js';
import { REFRESH_MS } from '../logs/LogTable.jsx';

export const endpointPath = (id) => `/webhooks/${encodeURIComponent(id)}`;
export const deliveryPath = (id) => `/webhooks/deliveries/${encodeURIComponent(id)}`;

/** A route's reply, kept fresh unless `options` say otherwise. */
export function useRoute(path, { searchParams, ...options } = {}) {
  return useQuery({
    queryKey: ['route', path, searchParams],
    queryFn: () => api(path, { searchParams }),
    refetchInterval: REFRESH_MS,
    ...options,
  });
}

/** A write whose failure is shown, and whose success refreshes the page. */
export function useCommand(method, path, onSuccess) {
  const notify = useNotify();
  const refresh = useRefresh();
  return useMutation({
    mutationFn: (json = {}) => api(path, method === 'DELETE' ? { method } : { method, json }),
    // Replies can hold a secret, which must not outlive the page that shows it.
    gcTime: 0,
    onError: (error) => notify(error.message, { type: 'error' }),
    onSuccess(reply) {
      onSuccess?.(reply);
      if (method !== 'DELETE') refresh();
    },
  });
}
