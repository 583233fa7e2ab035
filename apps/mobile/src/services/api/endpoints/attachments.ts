import type { PickedPhoto } from '../../photoPicker/types';
import type { ApiClient, AttachmentResponse, ImageVariant, PageAttachmentResponse } from '../types';

const TRANSFER_TIMEOUT_MS = 120_000;

export type AttachmentKey = Pick<AttachmentResponse, 'id' | 'observationId'>;

function getListPath(circleId: string, observationId: string): string {
  return `/circles/${circleId}/observations/${observationId}/attachments`;
}

export async function listAttachments(
  client: ApiClient,
  circleId: string,
  observationId: string
): Promise<AttachmentResponse[]> {
  return (await client.get<PageAttachmentResponse>(getListPath(circleId, observationId))).data
    .items;
}

/** Calls `onProgress` with the fraction of `photo` that has been sent. */
export async function uploadAttachment(
  client: ApiClient,
  circleId: string,
  { id, observationId, photo }: AttachmentKey & { photo: PickedPhoto },
  onProgress: (fraction: number) => void
): Promise<AttachmentResponse> {
  const form = new FormData();
  form.append('id', id);
  form.append('file', photo.formDataValue);
  const response = await client.postForm<AttachmentResponse>(
    getListPath(circleId, observationId),
    form,
    {
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    }
  );
  return response.data;
}

export async function downloadAttachment(
  client: ApiClient,
  circleId: string,
  { id, observationId }: AttachmentKey,
  variant: ImageVariant
): Promise<ArrayBuffer> {
  const path = `${getListPath(circleId, observationId)}/${id}/${variant}`;
  const response = await client.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return response.data;
}

export async function deleteAttachment(
  client: ApiClient,
  circleId: string,
  { id, observationId }: AttachmentKey
): Promise<void> {
  await client.delete(`${getListPath(circleId, observationId)}/${id}`);
}
