import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/Notice';

/** Says why a `useServerData` result is missing or old, and offers to ask again. */
export function Outdated({ of: { data, error, reload } }) {
  const { t } = useTranslation('onCall');
  if (!error) return null;
  return (
    <Notice
      tone="warning"
      title={t(data ? 'outdated' : 'notLoaded')}
      message={error.message}
      action={{ label: t('retry'), onPress: reload }}
    />
  );
}
