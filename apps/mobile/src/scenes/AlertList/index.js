import { FlashList } from '@shopify/flash-list';

import { AlertCard } from '~/components/AlertCard';
import { Screen } from '~/components/Screen';
import { openAlert } from '~/navigation/links';
import { useAlerts } from '~/stores/alerts';

export function AlertList() {
  const alerts = useAlerts((state) => state.all());
  return (
    <Screen scroll={false}>
      <FlashList
        data={alerts}
        renderItem={({ item }) => <AlertCard alert={item} onPress={() => openAlert(item.id)} />}
      />
    </Screen>
  );
}
