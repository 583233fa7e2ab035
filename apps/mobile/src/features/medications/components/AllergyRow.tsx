import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, IconTile, ListRow } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { deleteAllergy } from '@/services/api/endpoints/medications';
import type { AllergyResponse } from '@/services/api/types';

export function AllergyRow({ allergy }: { allergy: AllergyResponse }): ReactElement {
  const { t } = useTranslation(['medications', 'common']);
  const { role } = useCircle();
  const deletion = useCircleMutation(deleteAllergy);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, reaction } = allergy;

  return (
    <>
      <ListRow
        title={name}
        subtitle={reaction}
        leading={<IconTile icon="alert-outline" tone="danger" />}
        trailing={
          role !== 'viewer' && (
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={t('allergies.remove', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('removeTitle', { name })}
          message={t('allergies.removeMessage')}
          confirmLabel={t('common:remove')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(id, { onSuccess: () => setIsConfirming(false) })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
