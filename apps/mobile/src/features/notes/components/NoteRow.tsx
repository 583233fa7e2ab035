import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet, IconButton, Text } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { useAuthorName } from '@/features/observations';
import { joinDetails, useFormatters } from '@/localization';
import { deleteNote } from '@/services/api/endpoints/notes';
import type { NoteResponse } from '@/services/api/types';
import { useCurrentUser } from '@/store';
import { size, spacing } from '@/theme';

export function NoteRow({ note }: { note: NoteResponse }): ReactElement {
  const { t } = useTranslation('notes');
  const { role, timeZone } = useCircle();
  const { formatDayAndTime } = useFormatters();
  const authorName = useAuthorName()(note);
  const canDelete = useCurrentUser().id === note.authorId || role === 'owner';
  const deletion = useCircleMutation(deleteNote);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <View style={styles.note}>
      <View style={styles.header}>
        <Text variant="detail" color="textSecondary" style={styles.byline}>
          {joinDetails(authorName, formatDayAndTime(note.createdAt, timeZone))}
        </Text>
        {canDelete && (
          <IconButton
            icon="trash-can-outline"
            accessibilityLabel={t('deleteLabel', { authorName })}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      <Text selectable>{note.text}</Text>
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(note.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.md },
  header: { minHeight: size.touchTarget, flexDirection: 'row', alignItems: 'center' },
  byline: { flex: 1 },
});
