import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, OptionList, SelectField, type Option } from '@/components/ui';
import { joinDetails } from '@/localization';

import { useMedications } from '../hooks/useMedications';

interface MedicationFieldProps {
  value: string | null | undefined;
  onChange: (medicationId: string | null) => void;
}

/** Links a dose to a listed medication. Renders nothing while there is none to choose. */
export function MedicationField({
  value = null,
  onChange,
}: MedicationFieldProps): ReactElement | null {
  const { t } = useTranslation('medications', { keyPrefix: 'field' });
  const [isOpen, setIsOpen] = useState(false);
  const medications = useMedications().data?.filter(
    ({ id, status }) => status !== 'stopped' || id === value
  );
  if (!medications?.length) {
    return null;
  }
  const options: Option<string | null>[] = [
    ...medications.map(({ id, name, dose }) => ({ value: id, label: joinDetails(name, dose) })),
    { value: null, label: t('unlisted') },
  ];

  function selectMedication(medicationId: string | null): void {
    onChange(medicationId);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('label')}
        icon="pill"
        hint={value ? t('visibilityHint') : undefined}
        valueText={options.find((option) => option.value === value)?.label ?? t('removed')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('label')} onClose={() => setIsOpen(false)}>
          <OptionList
            accessibilityLabel={t('label')}
            options={options}
            value={value}
            onChange={selectMedication}
          />
        </BottomSheet>
      )}
    </>
  );
}
