import { sourceOf } from '@secops/core/sources/registry.js';
import { isDestructive } from '@secops/core/triage/permissions.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '~/components/toast';
import { useActionRunner } from '~/containers/Acting';

import { planBulk, resultingStatus } from './bulkPlan';

/** Acts on the selection. Whatever was not changed stays selected and is named in `report`. */
export function useBulkAction(selection) {
  const { t } = useTranslation('list');
  const runner = useActionRunner();
  const [progress, setProgress] = useState(null);
  const [report, setReport] = useState(null);

  async function send(alerts, request) {
    if (alerts.length === 0) return [];
    // Nothing is under way while the confirmation is open.
    if (!isDestructive(request, { bulk: true })) setProgress({ done: 0, total: alerts.length });
    const ids = alerts.map((alert) => alert.id);
    const outcome = await runner.actOnMany(ids, request, { onProgress: setProgress });
    setProgress(null);
    return outcome?.results;
  }

  async function run(request) {
    const plan = planBulk(selection.alerts, request);
    const results = await send(plan.send, request);
    if (!results) return;

    const status = t(`status.${resultingStatus(request)}`);
    const byId = new Map(plan.send.map((alert) => [alert.id, alert]));
    const refused = results.filter((result) => !result.ok);
    const failures = [
      ...refused.map(({ alertId, error }) => ({ alert: byId.get(alertId), reason: error })),
      ...plan.closed.map((alert) => ({ alert, reason: t('bulk.closed') })),
      ...plan.unsupported.map((alert) => ({
        alert,
        reason: t('bulk.unsupported', { source: sourceOf(alert.source).shortName, status }),
      })),
    ];
    const count = plan.already.length + results.length - refused.length;
    const done = count > 0 ? t('bulk.done', { count, status }) : null;

    if (failures.length === 0) {
      selection.stop();
      toast(done, 'success');
    } else {
      selection.selectOnly(failures.map(({ alert }) => alert));
      setReport({ done, failures });
    }
  }

  const closeReport = () => setReport(null);
  return { run, progress, report, closeReport, confirmation: runner.confirmation };
}
