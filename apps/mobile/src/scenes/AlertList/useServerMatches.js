import { isOpen } from '@secops/core/alerts/status.js';
import { refang } from '@secops/core/alerts/search.js';
import { useEffect, useState } from 'react';

import { backend } from '~/backend/current';
import { useLink } from '~/stores/link';
import { useSession } from '~/stores/session';

const TYPING_PAUSE_MS = 350;
const LIMIT = 200;
const NOT_ASKED = { alerts: [], asking: false, capped: false, error: null };
const ASKING = { ...NOT_ASKED, asking: true };

/** An organisation's server holds more than the phone: old closed alerts, and any overflow. */
export function useServerMatches({ filter, query, order, narrowed }, refreshes) {
  const org = useSession((state) => state.mode === 'org');
  const email = useSession((state) => state.profile?.email);
  const truncated = useLink((state) => state.truncated);
  const online = useLink((state) => state.online);
  const [answer, setAnswer] = useState(null);

  const wantsClosed = filter.statuses.length === 0 || !filter.statuses.every(isOpen);
  const question =
    org && (wantsClosed || (truncated && narrowed))
      ? JSON.stringify({
          q: refang(query).trim(),
          status: filter.statuses.join() || 'all',
          severity: filter.severities.join(),
          source: filter.sources.join(),
          connectionId: filter.connectionIds.join(),
          assignee: filter.mine ? email : null,
          order,
          limit: LIMIT,
        })
      : null;

  useEffect(() => {
    if (!question) return undefined;
    let wanted = true;
    const timer = setTimeout(async () => {
      const found = await backend()
        .findAlerts(JSON.parse(question))
        .then(
          (alerts) => ({ alerts, capped: alerts.length === LIMIT }),
          (error) => ({ error: error.message }),
        );
      if (wanted) setAnswer({ ...NOT_ASKED, ...found, question });
    }, TYPING_PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [question, online, refreshes]);

  if (!question) return NOT_ASKED;
  return answer?.question === question ? answer : ASKING;
}
