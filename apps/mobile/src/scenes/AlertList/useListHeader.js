import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '~/components/IconAction';
import { Text } from '~/components/Text';
import { Touchable } from '~/components/Touchable';
import { cappedText, useAppTheme } from '~/theme';

import { FreshnessButton } from './FreshnessButton';

const GROWTH = 1.3;

/** The header's buttons, or its selection controls while the analyst is selecting. */
export function useListHeader({ shown, selection, canSelect, refresh, onShowSources }) {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const { active, alerts, selectOnly, stop } = selection;
  const selectable = canSelect && shown.length > 0;

  useLayoutEffect(() => {
    if (active) return;
    navigation.setOptions({
      title: t('title'),
      headerLeft: undefined,
      headerRight: () => (
        <>
          <FreshnessButton onPress={onShowSources} />
          <IconAction
            icon="refresh"
            label={t('refresh')}
            busy={refresh.busy}
            onPress={refresh.run}
            testID="alert-list-refresh"
          />
          {selectable ? (
            <IconAction
              icon="checkbox-multiple-marked-outline"
              label={t('select.start')}
              onPress={() => selectOnly([])}
              testID="alert-list-select"
            />
          ) : null}
        </>
      ),
    });
  }, [active, navigation, onShowSources, refresh, selectable, selectOnly, t]);

  useLayoutEffect(() => {
    if (!active) return;
    const everything = alerts.length > 0 && alerts.length === shown.length;
    navigation.setOptions({
      title: t('select.title', { count: alerts.length }),
      headerLeft: () => <IconAction icon="close" label={t('select.stop')} onPress={stop} />,
      headerRight: () => (
        <HeaderTextButton
          label={t(everything ? 'select.none' : 'select.all')}
          onPress={() => selectOnly(everything ? [] : shown)}
          testID="alert-list-select-all"
        />
      ),
    });
  }, [active, alerts.length, navigation, selectOnly, shown, stop, t]);
}

function HeaderTextButton({ label, ...props }) {
  const { colors, space, type } = useAppTheme();
  const text = cappedText(type.label, GROWTH);
  return (
    <Touchable style={{ paddingRight: space.m }} {...props}>
      <Text {...text} style={[text.style, { color: colors.onHeader }]}>
        {label}
      </Text>
    </Touchable>
  );
}
