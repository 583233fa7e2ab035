import { useMutation, useMutationState, type Mutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import { useToast } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { uploadAttachment, type AttachmentKey } from '@/services/api/endpoints/attachments';
import type { AttachmentResponse } from '@/services/api/types';
import type { PickedPhoto } from '@/services/photoPicker/types';
import { useUserStores } from '@/store';

import { getAttachmentsKey } from './useAttachments';

interface UploadVariables extends AttachmentKey {
  photo: PickedPhoto;
  /** The fraction that has been sent. */
  progress: StoreApi<number>;
}

export interface PhotoUpload extends UploadVariables {
  error: Error | null;
  mutation: Mutation;
}

interface PhotoUploads {
  /** Those that are in progress or have failed. */
  uploads: PhotoUpload[];
  startUpload: (photo: PickedPhoto) => void;
  retryUpload: (upload: PhotoUpload) => void;
  discardUpload: (upload: PhotoUpload) => void;
}

/** Uploads are held in the mutation cache, so they outlive the screen. */
export function usePhotoUploads(observationId: string): PhotoUploads {
  const { t } = useTranslation('photos');
  const { apiClient, queryClient } = useUserStores();
  const circle = useCircle();
  const toast = useToast();
  const key = getAttachmentsKey(circle.id, observationId);

  const { mutate } = useMutation({
    mutationKey: key,
    gcTime: Infinity,
    mutationFn: (variables: UploadVariables) =>
      uploadAttachment(apiClient, circle.id, variables, variables.progress.setState),
    onSuccess: (attachment) => {
      queryClient.setQueryData<AttachmentResponse[]>(key, (attachments = []) => [
        ...attachments.filter(({ id }) => id !== attachment.id),
        attachment,
      ]);
    },
    onError: () => toast.showErrorMessage(t('uploadFailedToast')),
  });
  const uploads = useMutationState({
    filters: { mutationKey: key, predicate: ({ state }) => state.status !== 'success' },
    select: (mutation): PhotoUpload => ({
      ...(mutation.state.variables as UploadVariables),
      error: mutation.state.error,
      mutation,
    }),
  });

  function startUpload(photo: PickedPhoto, id = createUuid()): void {
    mutate({ id, observationId, photo, progress: createStore(() => 0) });
  }

  function discardUpload({ mutation }: PhotoUpload): void {
    queryClient.getMutationCache().remove(mutation);
    toast.dismissError();
  }

  // The id is kept, so that a retry after a lost response adds the photo once.
  function retryUpload(upload: PhotoUpload): void {
    discardUpload(upload);
    startUpload(upload.photo, upload.id);
  }

  return { uploads, startUpload, retryUpload, discardUpload };
}
