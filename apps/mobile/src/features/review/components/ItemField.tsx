import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, SelectField } from '@/components/ui';
import { CATEGORIES, OTHER_CODE } from '@/features/catalog';
import { joinDetails } from '@/localization';
import type { CatalogItem } from '@/services/api/types';
import { useCurrentUser } from '@/store';

import { useItemLabel } from '../hooks/useItemLabel';
import type { RowEditor } from '../hooks/useRow';
import { addDefaultUnit, changeItem } from '../rows';
import { ItemPicker } from './ItemPicker';

export function ItemField({
  row,
  errors,
  updateRow,
  excludedCode,
}: RowEditor & { excludedCode?: string }): ReactElement {
  const { t } = useTranslation(['review', 'catalog']);
  const user = useCurrentUser();
  const getItemLabel = useItemLabel();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectItem(item: CatalogItem): void {
    if (item.code !== row.itemCode) {
      updateRow(addDefaultUnit(changeItem(row, item), user));
    }
  }

  return (
    <>
      <SelectField
        label={t('fields.item')}
        isLabelHidden
        valueText={joinDetails(t(`catalog:categories.${row.category}`), getItemLabel(row.itemCode))}
        error={errors?.itemCode?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {row.itemCode === OTHER_CODE && (
        <ChipRow>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              aria-checked={category === row.category}
              label={t(`catalog:categories.${category}`)}
              isSelected={category === row.category}
              onPress={() => updateRow({ category })}
            />
          ))}
        </ChipRow>
      )}
      {isPickerOpen && (
        <ItemPicker
          excludedCode={excludedCode}
          onSelect={selectItem}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
