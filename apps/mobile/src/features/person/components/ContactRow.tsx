import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, useCallNumber } from '@/components/ui';
import type { CareContactOutput } from '@/services/api/types';

interface ContactRowProps {
  contact: CareContactOutput;
  onEdit?: () => void;
}

export function ContactRow({ contact, onEdit }: ContactRowProps): ReactElement {
  const { t } = useTranslation('person', { keyPrefix: 'contacts' });
  const callNumber = useCallNumber();
  const { name, relationship, phone } = contact;

  return (
    <ListRow
      title={name}
      subtitle={relationship ? `${relationship}\n${phone}` : phone}
      badge={
        <>
          {onEdit && (
            <IconButton
              icon="pencil-outline"
              accessibilityLabel={t('edit', { name })}
              onPress={onEdit}
            />
          )}
          <IconButton
            isFilled
            icon="phone"
            accessibilityLabel={t('call', { name })}
            onPress={() => callNumber(phone)}
          />
        </>
      }
    />
  );
}
