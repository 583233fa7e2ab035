import { useRef, useState, type ReactElement } from 'react';
import { useFieldArray, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import {
  AdaptiveRow,
  Button,
  Notice,
  Screen,
  ScreenHeader,
  UnsavedChangesGuard,
  useToast,
} from '@/components/ui';
import { useCircle } from '@/features/circles';
import { MAX_ROWS_PER_SAVE } from '@/services/api/limits';
import type { MessageResponse } from '@/services/api/types';
import { useCurrentUser } from '@/store';
import { spacing, useIsLargeText } from '@/theme';

import { useReviewActions } from '../hooks/useReviewActions';
import { useReviewDraft } from '../hooks/useReviewDraft';
import type { ReviewDraft } from '../reviewDraft';
import { addDefaultUnit, convertToObservations, createRow, type RowsFormValues } from '../rows';
import { ClosedReview } from './ClosedReview';
import { DiscardButton } from './DiscardButton';
import { ItemPicker } from './ItemPicker';
import { RowCard } from './RowCard';
import { ShareSwitch } from './ShareSwitch';
import { UnsentWarning } from './UnsentWarning';

interface ReviewFormProps {
  draftName: string;
  createDraft: () => ReviewDraft;
  message?: MessageResponse;
}

export function ReviewForm({ draftName, createDraft, message }: ReviewFormProps): ReactElement {
  const { t } = useTranslation('review');
  const { personName } = useCircle();
  const user = useCurrentUser();
  const { showErrorMessage } = useToast();
  const isLargeText = useIsLargeText();
  const draftStore = useReviewDraft(draftName, createDraft);
  const { form, initialDraft } = draftStore;
  const { isPending, hasAttemptedSave, hasUnsentConcern, saveDraft, discardDraft } =
    useReviewActions(draftStore);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'rows' });
  const [isPickerOpen, setIsPickerOpen] = useState(fields.length === 0 && !message);
  const scrollRef = useRef<ScrollView>(null);
  const rowOffsets = useRef<number[]>([]);

  function handleValidRows({ rows }: RowsFormValues): void {
    Keyboard.dismiss();
    if (rows.flatMap(convertToObservations).length > MAX_ROWS_PER_SAVE) {
      showErrorMessage(t('errors.tooManyRows', { count: MAX_ROWS_PER_SAVE }));
    } else {
      saveDraft();
    }
  }

  function handleInvalidRows(errors: FieldErrors<RowsFormValues>): void {
    const firstIndex = fields.findIndex((_field, index) => errors.rows?.[index]);
    scrollRef.current?.scrollTo({ y: rowOffsets.current[firstIndex] });
  }

  if (hasUnsentConcern) {
    return <UnsentWarning saveId={initialDraft.saveId} />;
  }
  // Once another phone has saved these rows, the server would refuse the edits made here.
  if (message && message.review?.status !== 'open' && !hasAttemptedSave) {
    return <ClosedReview />;
  }

  // With large text, two stacked buttons and the keyboard would leave no room for a field.
  const discardButton = (
    <DiscardButton rowCount={fields.length} isDisabled={isPending} onDiscard={discardDraft} />
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('title')} subtitle={t('subtitle', { name: personName })} />}
      footer={
        <AdaptiveRow weights={[1, 2]}>
          {!isLargeText && discardButton}
          <Button
            label={t('saveAll')}
            isLoading={isPending}
            isDisabled={fields.length === 0}
            onPress={form.handleSubmit(handleValidRows, handleInvalidRows)}
          />
        </AdaptiveRow>
      }
    >
      <View style={[styles.content, isPending && styles.locked]}>
        {message && initialDraft.extractedIds.length === 0 ? (
          <Notice icon="format-quote-open" message={message.text} />
        ) : null}
        {fields.map((field, index) => (
          <RowCard
            key={field.id}
            form={form}
            index={index}
            onRemove={() => remove(index)}
            onLayout={({ nativeEvent }) => (rowOffsets.current[index] = nativeEvent.layout.y)}
          />
        ))}
        <Button label={t('add')} variant="link" icon="plus" onPress={() => setIsPickerOpen(true)} />
        {initialDraft.messageId && <ShareSwitch {...draftStore} />}
        {isLargeText && discardButton}
      </View>
      {isPickerOpen && (
        <ItemPicker
          onSelect={(item) => append(addDefaultUnit(createRow(item), user))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {/* A message keeps its "Not saved yet" card, but nothing would recall a manual entry. */}
      <UnsavedChangesGuard
        isActive={!initialDraft.messageId && fields.length > 0 && !isPending}
        onDiscard={draftStore.removeDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
});
