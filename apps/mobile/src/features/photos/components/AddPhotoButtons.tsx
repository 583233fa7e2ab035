import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AdaptiveRow,
  Button,
  Notice,
  OpenSettingsButton,
  useAnnouncement,
  useToast,
} from '@/components/ui';
import type { PickedPhoto } from '@/services/photoPicker/types';
import { useServices } from '@/services/ServicesContext';

export function AddPhotoButtons({
  onPick,
}: {
  onPick: (photo: PickedPhoto) => void;
}): ReactElement {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();
  const picker = useMutation({
    mutationFn: photoPicker.pickPhoto,
    onSuccess: (result) => result.status === 'picked' && onPick(result.photo),
    onError: useToast().showError,
  });
  const status = picker.data?.status;
  const problem =
    picker.isSuccess && (status === 'denied' || status === 'unavailable')
      ? t(`problems.${picker.variables}.${status}`)
      : undefined;
  useAnnouncement(problem);

  return (
    <>
      <AdaptiveRow>
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('camera')}
          onPress={() => picker.mutate('camera')}
        />
        <Button
          variant="secondary"
          icon="image-outline"
          label={t('library')}
          onPress={() => picker.mutate('library')}
        />
      </AdaptiveRow>
      {problem && (
        <Notice icon="camera-off-outline" tone="warning" message={problem}>
          {status === 'denied' && <OpenSettingsButton />}
        </Notice>
      )}
    </>
  );
}
