import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, Notice, QueryState, SectionHeading } from '@/components/ui';
import { useCircle } from '@/features/circles';

import { useAllergies } from '../hooks/useAllergies';
import { AllergyRow } from './AllergyRow';
import { AllergySheet } from './AllergySheet';

export function AllergySection(): ReactElement {
  const { t } = useTranslation('medications', { keyPrefix: 'allergies' });
  const { role } = useCircle();
  const allergiesQuery = useAllergies();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <SectionHeading
        title={t('title')}
        action={
          role !== 'viewer' && (
            <Button variant="link" icon="plus" label={t('add')} onPress={() => setIsAdding(true)} />
          )
        }
      />
      <QueryState query={allergiesQuery}>
        {(allergies) =>
          allergies.length === 0 ? (
            <Notice message={t('empty')} />
          ) : (
            <ListCard>
              {allergies.map((allergy) => (
                <AllergyRow key={allergy.id} allergy={allergy} />
              ))}
            </ListCard>
          )
        }
      </QueryState>
      {isAdding && <AllergySheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
