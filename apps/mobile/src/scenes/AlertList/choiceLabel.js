import { sourceOf } from '@secops/core/sources/registry.js';

import { i18n } from '~/i18n';

import { nameOf } from './freshness';

/** What a person calls one value of a filter's facet. */
export function choiceLabel(facet, value, connections) {
  if (facet === 'severities') return i18n.t(`severity.${value}`);
  if (facet === 'statuses') return i18n.t(`status.${value}`);
  if (facet === 'sources') return sourceOf(value).shortName;
  return nameOf(connections.find(({ id }) => id === value));
}
