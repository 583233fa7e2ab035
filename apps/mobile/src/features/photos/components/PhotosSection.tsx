import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, SectionHeading } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { MAX_PHOTO_COUNT } from '@/services/api/limits';
import type { ObservationResponse } from '@/services/api/types';
import { useCurrentUser } from '@/store';
import { spacing } from '@/theme';

import { useAttachments } from '../hooks/useAttachments';
import { usePhotoUploads } from '../hooks/usePhotoUploads';
import { AddPhotoButtons } from './AddPhotoButtons';
import { Thumbnail } from './Thumbnail';
import { UploadCard } from './UploadCard';

interface PhotosSectionProps {
  observation: Pick<ObservationResponse, 'id' | 'authorId'>;
}

export function PhotosSection({ observation }: PhotosSectionProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { id: circleId, role } = useCircle();
  const canAdd = useCurrentUser().id === observation.authorId && role !== 'viewer';
  const { data: attachments = [], isLoadingError, refetch } = useAttachments(observation.id);
  const { uploads, startUpload, retryUpload, discardUpload } = usePhotoUploads(observation.id);
  // The server has the photo of an upload whose response was lost.
  const unsentUploads = uploads.filter((upload) => !attachments.some(({ id }) => id === upload.id));
  const photoCount = attachments.length + unsentUploads.length;
  if (!canAdd && photoCount === 0 && !isLoadingError) {
    return null;
  }

  function openPhoto(attachmentId: string): void {
    const canDelete = canAdd || role === 'owner';
    navigation.navigate('Photo', {
      circleId,
      observationId: observation.id,
      attachmentId,
      canDelete,
    });
  }

  return (
    <>
      <SectionHeading title={t('title')} />
      {isLoadingError && (
        <Notice icon="image-off-outline" message={t('listFailed')}>
          <Button variant="secondary" label={t('reload')} onPress={refetch} />
        </Notice>
      )}
      {attachments.length > 0 && (
        <View style={styles.grid}>
          {attachments.map((attachment, index) => (
            <Thumbnail
              key={attachment.id}
              attachment={attachment}
              accessibilityLabel={t('position', { number: index + 1, total: attachments.length })}
              onPress={() => openPhoto(attachment.id)}
            />
          ))}
        </View>
      )}
      {unsentUploads.map((upload) => (
        <UploadCard
          key={upload.id}
          upload={upload}
          onRetry={() => retryUpload(upload)}
          onDiscard={() => discardUpload(upload)}
        />
      ))}
      {canAdd && photoCount < MAX_PHOTO_COUNT && <AddPhotoButtons onPick={startUpload} />}
      {canAdd && photoCount >= MAX_PHOTO_COUNT && (
        <Notice message={t('limitReached', { count: MAX_PHOTO_COUNT })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
