import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader, UnsavedChangesGuard, useToast } from '@/components/ui';
import { useCircleMutation } from '@/features/circles';
import { useReadingText, type Reading } from '@/features/observations';
import { editObservations } from '@/services/api/endpoints/observations';

import { useRow } from '../hooks/useRow';
import { useRowsForm } from '../hooks/useRowsForm';
import { convertToObservations, convertToRow, type Row, type RowsFormValues } from '../rows';
import { RowFields } from './RowFields';

export function EditForm({ reading }: { reading: Reading }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { formatTitle } = useReadingText();
  const form = useRowsForm([convertToRow(reading)], { isSaved: true });
  const editor = useRow(form, 0);
  const edit = useCircleMutation(editObservations);
  const [isEdited, setIsEdited] = useState(false);

  function updateRow(changes: Partial<Row>): void {
    setIsEdited(true);
    editor.updateRow(changes);
  }

  function closeScreen(): void {
    showSuccess(t('edited'));
    navigation.goBack();
  }

  function saveRows({ rows }: RowsFormValues): void {
    edit.mutate({ observations: rows.flatMap(convertToObservations) }, { onSuccess: closeScreen });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('editTitle')} subtitle={formatTitle(reading)} />}
      footer={
        <Button
          label={t('common:save')}
          isLoading={edit.isPending}
          onPress={form.handleSubmit(saveRows)}
        />
      }
    >
      <RowFields {...editor} updateRow={updateRow} isSaved />
      <UnsavedChangesGuard isActive={isEdited && !edit.isPending} />
    </Screen>
  );
}
