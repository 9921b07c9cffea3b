import { revealControls } from '@secops/core/alerts/safeText.js';
import { sourceOf } from '@secops/core/sources/registry.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeBlock } from '~/components/CodeBlock';
import { FactLine } from '~/components/FactLine';
import { Notice } from '~/components/Notice';
import { Unfolding } from '~/components/Unfolding';
import { openScreen } from '~/navigation/links';

import { HostLine } from './HostLine';

const OUTCOME_LOOKS = {
  blocked: { tone: 'success', icon: 'shield-check' },
  partly_blocked: { tone: 'warning', icon: 'shield-half-full' },
  not_blocked: { tone: 'danger', icon: 'shield-off' },
};

/** Whether it was blocked, what ran, as whom and where. */
export function Essentials({ alert }) {
  const { t } = useTranslation('detail');
  const { hosts, connectionId, resourceId } = alert;
  const last = alert.processChain.at(-1);
  const command = last?.commandLine ?? last?.path ?? last?.name;

  return (
    <>
      {alert.outcome ? (
        <Notice
          {...OUTCOME_LOOKS[alert.outcome]}
          title={t(`outcome.${alert.outcome}`)}
          message={revealControls(alert.outcomeText)}
          testID="alert-detail-outcome"
        />
      ) : (
        <Notice
          tone="neutral"
          icon="shield-outline"
          message={
            revealControls(alert.outcomeText) ??
            t('outcome.unknown', { source: sourceOf(alert.source).shortName })
          }
          testID="alert-detail-outcome"
        />
      )}
      {command ? <CodeBlock text={command} lines={3} testID="alert-detail-command" /> : null}
      <View style={styles.facts}>
        <FactLine
          label={t('facts.user')}
          value={revealControls(alert.user ?? last?.user)}
          testID="alert-detail-user"
        />
        <Unfolding
          items={hosts}
          first={2}
          step={10}
          renderItem={(host) => (
            <HostLine key={host.id} listed={host} connectionId={connectionId} />
          )}
        />
        {hosts.length === 0 && alert.hostName !== alert.resourceName ? (
          <FactLine label={t('facts.host')} value={revealControls(alert.hostName)} />
        ) : null}
        <FactLine
          label={t('facts.resource')}
          value={revealControls(alert.resourceName ?? resourceId)}
          onPress={resourceId ? () => openScreen('ResourceDetail', { resourceId }) : undefined}
          testID="alert-detail-resource"
        />
        <FactLine
          label={t('facts.assignee')}
          value={revealControls(alert.assignee)}
          testID="alert-detail-assignee"
        />
        <FactLine
          label={t('facts.acknowledgedBy')}
          value={revealControls(alert.acknowledgement?.by)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ facts: { gap: 4 } });
