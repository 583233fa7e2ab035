import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader } from '@/components/ui';
import { useCircle, useCircleMutation } from '@/features/circles';
import { useFormatters } from '@/localization';
import type { ScreenProps } from '@/navigation/types';
import { deleteAttachment } from '@/services/api/endpoints/attachments';

import { DeletePhotoButton } from '../components/DeletePhotoButton';
import { ZoomableImage } from '../components/ZoomableImage';
import { useAttachments } from '../hooks/useAttachments';
import { usePhotoUri } from '../hooks/usePhotoUri';

export function PhotoScreen({ navigation, route }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation(['photos', 'errors']);
  const { formatDayAndTime } = useFormatters();
  const { timeZone } = useCircle();
  const { attachmentId: id, observationId, canDelete } = route.params;
  const attachmentsQuery = useAttachments(observationId);
  const uriQuery = usePhotoUri({ id, observationId }, 'full');
  const deletion = useCircleMutation(deleteAttachment);
  const attachment = attachmentsQuery.data?.find((candidate) => candidate.id === id);

  function deletePhoto(): void {
    deletion.mutate({ id, observationId }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('photo')}
          subtitle={
            attachment && t('addedAt', { time: formatDayAndTime(attachment.createdAt, timeZone) })
          }
          action={
            attachment &&
            canDelete && (
              <DeletePhotoButton isDeleting={deletion.isPending} onConfirm={deletePhoto} />
            )
          }
        />
      }
    >
      <QueryState query={attachmentsQuery}>
        {() =>
          attachment ? (
            <QueryState query={uriQuery}>
              {(uri) => <ZoomableImage uri={uri} accessibilityLabel={t('photo')} />}
            </QueryState>
          ) : (
            <EmptyState
              icon="image-off-outline"
              tone="neutral"
              title={t('errors:attachment_not_found')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
