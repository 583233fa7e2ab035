import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/store';

import { addDefaultUnit, type Row, type RowsFormValues } from '../rows';
import { createRowsSchema } from '../validation';

export type RowsForm = UseFormReturn<RowsFormValues>;

export function useRowsForm(initialRows: Row[], { isSaved }: { isSaved: boolean }): RowsForm {
  const { t } = useTranslation('review');
  const user = useCurrentUser();
  return useForm({
    defaultValues: { rows: initialRows.map((row) => addDefaultUnit(row, user)) },
    resolver: zodResolver(createRowsSchema(t, isSaved)),
  });
}
