import { sourceOf } from '@secops/core/sources/registry.js';

import { useConnections } from '~/stores/connections';

/** The product, and the connection's own label where that says more: "Falcon · EU tenant". */
export function connectionName({ source, label }) {
  const { name, shortName } = sourceOf(source);
  if (!label) return name;
  return label.includes(shortName) ? label : `${shortName} · ${label}`;
}

export function useConnectionName(source, connectionId) {
  const label = useConnections(
    ({ connections }) => connections.find(({ id }) => id === connectionId)?.label,
  );
  return connectionName({ source, label });
}
