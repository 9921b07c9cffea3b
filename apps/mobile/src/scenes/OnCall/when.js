import moment from 'moment';

import { i18n } from '~/i18n';

/** "today 18:00", "Mon 11 Jan, 09:00": in the device's time zone. */
export const when = (at) =>
  moment(at).calendar(null, i18n.t('onCall:calendar', { returnObjects: true }));
