import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Chip, ChipRow, ListCard, ListRow, SearchField } from '@/components/ui';
import { catalog, CATEGORIES, OTHER_CODE } from '@/features/catalog';
import { useCircle } from '@/features/circles';
import { CategoryTile } from '@/features/observations';
import type { CatalogItem, Category } from '@/services/api/types';

import { useItemLabel } from '../hooks/useItemLabel';
import { listCategoryItems, searchItems, suggestItems } from '../itemSearch';

const LAST_ITEMS = catalog.items.filter(({ code }) => code === OTHER_CODE);

interface ItemPickerProps {
  excludedCode?: string;
  onSelect: (item: CatalogItem) => void;
  onClose: () => void;
}

export function ItemPicker({ excludedCode, onSelect, onClose }: ItemPickerProps): ReactElement {
  const { t } = useTranslation(['review', 'catalog']);
  const { conditions } = useCircle();
  const getItemLabel = useItemLabel();
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const isSearching = search.trim() !== '';
  const browsedItems = category
    ? listCategoryItems(category, conditions)
    : suggestItems(conditions);
  const items = [...(isSearching ? searchItems(search, conditions) : browsedItems), ...LAST_ITEMS];

  function selectItem(item: CatalogItem): void {
    onSelect(item);
    onClose();
  }

  return (
    <BottomSheet
      title={t('picker.title')}
      onClose={onClose}
      searchField={
        <SearchField label={t('picker.search')} value={search} onChangeText={setSearch} />
      }
    >
      {!isSearching && (
        <ChipRow>
          {[null, ...CATEGORIES].map((option) => (
            <Chip
              key={option ?? 'suggested'}
              role="radio"
              aria-checked={option === category}
              label={option ? t(`catalog:categories.${option}`) : t('picker.suggested')}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipRow>
      )}
      <ListCard>
        {items
          .filter(({ code }) => code !== excludedCode)
          .map((item) => (
            <ListRow
              key={item.code}
              leading={<CategoryTile category={item.category} />}
              title={getItemLabel(item.code)}
              trailing={null}
              onPress={() => selectItem(item)}
            />
          ))}
      </ListCard>
    </BottomSheet>
  );
}
