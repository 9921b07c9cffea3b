import { allowedActions } from '@secops/core/triage/permissions.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { backend } from '~/backend/current';
import { EmptyState } from '~/components/EmptyState';
import { Screen } from '~/components/Screen';
import { FailureNotice, useActionRunner } from '~/containers/Acting';
import { StaleNotice } from '~/containers/StaleNotice';
import { usePullToRefresh } from '~/hooks/usePullToRefresh';
import { useRole } from '~/hooks/useRole';
import { openScreen } from '~/navigation/links';
import { useLink } from '~/stores/link';

import { ActionBar } from './ActionBar';
import { ActionSheets } from './ActionSheets';
import { Deliveries } from './Deliveries';
import { Facts } from './Facts';
import { Headline } from './Headline';
import { Indicators } from './Indicators';
import { Mitre } from './Mitre';
import { ProcessChain } from './ProcessChain';
import { RawFields } from './RawFields';
import { Related } from './Related';
import { Description, Remediation } from './Prose';
import { Timeline } from './Timeline';
import { useAlertDetail } from './useAlertDetail';

export function AlertDetail({ route }) {
  const { alertId } = route.params;
  const { detail, summary, error, reload } = useAlertDetail(alertId);
  const refresh = () => Promise.all([backend().refresh(), reload()]);
  return detail ? (
    <Loaded key={alertId} detail={detail} outdated={Boolean(error)} onRefresh={refresh} />
  ) : (
    <Unloaded summary={summary} error={error} onRetry={refresh} />
  );
}

function Loaded({ detail, outdated, onRefresh }) {
  const { alert, timeline } = detail;
  const runner = useActionRunner();
  const actions = allowedActions(useRole(), alert);
  const [sheet, setSheet] = useState(null);
  const cutOff = useLink(({ online, stale, problem }) => !online || (stale && problem !== null));
  const refreshControl = usePullToRefresh(onRefresh);

  const footer = actions.length > 0 && (
    <>
      {sheet ? null : <FailureNotice targets={[alert.id, ...alert.hosts.map(({ id }) => id)]} />}
      <ActionBar
        alert={alert}
        actions={actions}
        runner={runner}
        covered={Boolean(sheet || runner.confirmation)}
        onOpenSheet={setSheet}
      />
    </>
  );

  return (
    <Screen footer={footer} refreshControl={refreshControl} testID="alert-detail">
      {detail.stale || outdated || cutOff ? <StaleNotice onRetry={onRefresh} /> : null}
      <Headline row={alert} alert={alert} />
      <Description alert={alert} />
      <ProcessChain steps={alert.processChain} />
      <Mitre alert={alert} />
      <Indicators alert={alert} />
      <Related alert={alert} />
      <Remediation lines={alert.remediation} />
      <Timeline
        alert={alert}
        entries={timeline}
        onResumeDraft={actions.includes('comment') ? () => setSheet('comment') : null}
      />
      <Facts alert={alert} />
      <Deliveries alert={alert} />
      <RawFields raw={alert.raw} cut={alert.rawCut} />
      <ActionSheets open={sheet} alert={alert} runner={runner} onClose={() => setSheet(null)} />
      {runner.confirmation}
    </Screen>
  );
}

/** The list row stands in for the headline until, or unless, the rest arrives. */
function Unloaded({ summary, error, onRetry }) {
  const { t } = useTranslation('detail');
  const gone = error?.code === 'not_found';
  const backToList = () => openScreen('Tabs', { screen: 'AlertList' });
  const action = gone
    ? { label: t('gone.action'), icon: 'format-list-bulleted', onPress: backToList }
    : { label: t('retry'), icon: 'refresh', onPress: onRetry, testID: 'alert-detail-retry' };

  return (
    <Screen>
      {summary && !gone ? <Headline row={summary} /> : null}
      {error ? (
        <EmptyState
          icon={gone ? 'shield-search' : 'cloud-off-outline'}
          title={t(gone ? 'gone.title' : 'unloaded')}
          message={gone ? t('gone.message') : error.message}
          action={action}
          testID="alert-detail-error"
        />
      ) : (
        <EmptyState busy message={t('loadingAlert')} testID="alert-detail-loading" />
      )}
    </Screen>
  );
}
