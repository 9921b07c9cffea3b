import { revealControls } from '@secops/core/alerts/safeText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/Card';
import { CodeBlock } from '~/components/CodeBlock';
import { Text } from '~/components/Text';
import { Unfolding } from '~/components/Unfolding';
import { useAppTheme, useThemedStyles } from '~/theme';

const DOT = 10;

/** Oldest ancestor first, ending in the process that raised the alert. */
export function ProcessChain({ steps }) {
  const { t } = useTranslation('detail');
  if (steps.length === 0) return null;
  return (
    <Card title={t('process.title')} testID="alert-detail-processes">
      <View>
        <Unfolding
          items={steps}
          first={6}
          renderItem={(step, index) => (
            <Step key={index} step={step} last={index === steps.length - 1} />
          )}
        />
      </View>
    </Card>
  );
}

function Step({ step, last }) {
  const { t } = useTranslation('detail');
  const styles = useThemedStyles(themed);
  const { type } = useAppTheme();
  const about = [step.user, step.pid && t('process.pid', { pid: step.pid })].filter(Boolean);
  const showsPath = step.path && !step.commandLine?.includes(step.path);

  return (
    <View style={styles.step}>
      <View style={[styles.rail, { paddingTop: (type.label.lineHeight - DOT) / 2 }]}>
        <View style={[styles.dot, last && styles.flagged]} />
        {last ? null : <View style={styles.line} />}
      </View>
      <View style={[styles.body, !last && styles.beforeNext]}>
        <Text variant="label" selectable>
          {revealControls(step.name) ?? t('process.unnamed')}
        </Text>
        {[about.join(' · '), showsPath && step.path].filter(Boolean).map((line) => (
          <Text key={line} variant="caption" tone="muted" selectable>
            {revealControls(line)}
          </Text>
        ))}
        {step.commandLine ? <CodeBlock text={step.commandLine} /> : null}
      </View>
    </View>
  );
}

const themed = ({ colors, space, tones }) => ({
  step: { flexDirection: 'row', gap: space.s },
  rail: { alignItems: 'center', gap: space.xs },
  dot: { width: DOT, height: DOT, borderRadius: DOT, borderWidth: 2, borderColor: colors.outline },
  flagged: { borderColor: tones.danger.text, backgroundColor: tones.danger.text },
  line: { flex: 1, width: 2, backgroundColor: colors.outlineVariant },
  body: { flex: 1, gap: space.xs },
  beforeNext: { paddingBottom: space.m },
});
