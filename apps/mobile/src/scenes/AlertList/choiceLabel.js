import { sourceOf } from '@secops/core/sources/registry.js';

import { connectionName } from '~/hooks/useConnectionName';
import { i18n } from '~/i18n';

/** What a person calls one value of a filter's facet. */
export function choiceLabel(facet, value, connections) {
  if (facet === 'severities') return i18n.t(`severity.${value}`);
  if (facet === 'statuses') return i18n.t(`status.${value}`);
  if (facet === 'sources') return sourceOf(value).shortName;
  return connectionName(connections.find(({ id }) => id === value));
}
