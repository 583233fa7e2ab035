import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, ListRow, useCallNumber } from '@/components/ui';
import type { CareContactOutput } from '@/services/api/types';
import { useIsLargeText } from '@/theme';

interface ContactRowProps {
  contact: CareContactOutput;
  /** Placed beside the row, because VoiceOver cannot reach a button inside another. */
  action?: ReactNode;
}

export function ContactRow({ contact, action }: ContactRowProps): ReactElement {
  const { t } = useTranslation('concerns', { keyPrefix: 'contacts' });
  const callNumber = useCallNumber();
  const isStacked = useIsLargeText();
  const { name, relationship, phone } = contact;
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.contact}>
        <ListRow
          title={t('call', { name })}
          subtitle={relationship ? `${relationship}\n${phone}` : phone}
          leading={<IconTile icon="phone" tone="primary" />}
          trailing={null}
          onPress={() => callNumber(phone)}
        />
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  contact: { flex: 1 },
});
