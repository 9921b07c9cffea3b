import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { BigButton } from '~/components/BigButton';
import { Icon } from '~/components/Icon';
import { TapGuard } from '~/components/TapGuard';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { ContainmentButtons } from '~/containers/Acting';
import { useActions } from '~/stores/actions';
import { useDraft } from '~/stores/drafts';
import { cappedText, useAppTheme, useLargeText, useThemedStyles } from '~/theme';

const ICONS = {
  ack: 'check-bold',
  archive: 'archive-arrow-down',
  unarchive: 'archive-arrow-up',
  status: 'list-status',
  assign: 'account-arrow-left-outline',
  comment: 'comment-text-outline',
};
const IN_A_SHEET = ['status', 'assign', 'comment'];
const AT_ONCE = ['ack', 'archive', 'unarchive'];

/** Big buttons nearest the thumb, and the actions that open a sheet in a row above them. */
export function ActionBar({ alert, actions, runner, covered, onOpenSheet }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const large = useLargeText();
  const running = useActions((state) => state.running[alert.id]);

  const inSheets = actions.filter((action) => IN_A_SHEET.includes(action));
  const small = actions.length > 1 ? inSheets : [];
  const big = actions.length > 1 ? actions.filter((action) => AT_ONCE.includes(action)) : actions;
  const bigStyle = large ? styles.wide : styles.big;
  const propsFor = (action) => ({
    busy: running === action,
    disabled: Boolean(running),
    onPress: () =>
      inSheets.includes(action) ? onOpenSheet(action) : runner.act(alert, { action }),
    testID: `action-${action}`,
  });
  const { hosts, connectionId } = alert;

  return (
    <TapGuard layout={`${actions} ${covered} ${running}`} style={styles.bar}>
      {small.length > 0 ? (
        <View style={styles.smallRow}>
          {small.map((action) => (
            <SmallAction key={action} action={action} alertId={alert.id} {...propsFor(action)} />
          ))}
        </View>
      ) : null}
      <View style={styles.bigRow}>
        {big.map((action) => (
          <BigButton
            key={action}
            icon={ICONS[action]}
            label={t(`action.${action}`)}
            style={bigStyle}
            {...propsFor(action)}
          />
        ))}
        {actions.includes('isolate') ? (
          <ContainmentButtons
            hosts={hosts}
            onPress={(action, eligible) =>
              runner.contain(action, { hosts: eligible, connectionId, alert })
            }
            style={bigStyle}
          />
        ) : null}
      </View>
    </TapGuard>
  );
}

function SmallAction({ action, alertId, busy, ...props }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(themed);
  const { type, tones } = useAppTheme();
  const large = useLargeText();
  const hasDraft = useDraft(alertId) !== '' && action === 'comment';
  const { style: labelSize, ...labelCap } = cappedText(type.captionStrong, 1.4);

  return (
    <Touchable aria-busy={busy} style={styles.small} {...props}>
      {busy ? <ActivityIndicator aria-hidden color={tones.primary.text} /> : null}
      {busy || large ? null : (
        <Icon name={hasDraft ? 'comment-edit' : ICONS[action]} tone="primary" />
      )}
      <Text tone="primary" style={[labelSize, styles.smallLabel]} {...labelCap}>
        {t(`action.${action}`)}
      </Text>
    </Touchable>
  );
}

const themed = ({ space }) => ({
  bar: { gap: space.xs },
  smallRow: { flexDirection: 'row', marginTop: -space.s },
  small: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  smallLabel: { flexShrink: 1, textAlign: 'center' },
  bigRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  big: { flexGrow: 1, minWidth: '45%' },
  wide: { width: '100%' },
});
