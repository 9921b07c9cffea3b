import { ACTIONS } from '@secops/core/triage/requests.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '~/components/Chip';
import { ChoiceRow } from '~/components/ChoiceRow';
import { Sheet } from '~/components/Sheet';
import { useThemedStyles } from '~/theme';

export const ACTION_GROUPS = {
  all: null,
  triage: ACTIONS,
  containment: ['isolate', 'release'],
  ack: ['ack'],
  status: ['status'],
  assign: ['assign'],
  comment: ['comment'],
  archiving: ['archive', 'unarchive'],
  connections: ['connect', 'disconnect'],
  deliveries: ['webhook_delivery'],
};

const RESULTS = ['ok', 'failed', 'pending'];

export function AuditFilters({ filter, inOrg, onChange }) {
  const { t } = useTranslation('audit');
  const styles = useThemedStyles(themed);
  const [open, setOpen] = useState(null);

  const menus = {
    group: Object.keys(ACTION_GROUPS).filter((group) => inOrg || group !== 'deliveries'),
    result: [null, ...RESULTS],
  };
  const labelOf = (field, value) => t(`${field}.${value ?? 'any'}`);

  function choose(value) {
    onChange({ ...filter, [open]: value });
    setOpen(null);
  }

  return (
    <View style={styles.chips}>
      {Object.keys(menus).map((field) => (
        <Chip
          key={field}
          icon="filter-variant"
          label={labelOf(field, filter[field])}
          onPress={() => setOpen(field)}
          testID={`audit-filter-${field}`}
        />
      ))}
      {open ? (
        <Sheet visible title={t(`filterBy.${open}`)} onClose={() => setOpen(null)}>
          <View>
            {menus[open].map((value) => (
              <ChoiceRow
                key={String(value)}
                label={labelOf(open, value)}
                selected={filter[open] === value}
                onPress={() => choose(value)}
              />
            ))}
          </View>
        </Sheet>
      ) : null}
    </View>
  );
}

const themed = ({ space }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
});
