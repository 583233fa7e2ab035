import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AdaptiveRow, Button, Card, ListRow, useErrorMessage } from '@/components/ui';
import { getErrorCode, isRejection } from '@/services/api/errors';
import { createThemedStyles, radius, size, spacing } from '@/theme';

import type { PhotoUpload } from '../hooks/usePhotoUploads';

interface UploadCardProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onDiscard: () => void;
}

export function UploadCard({ upload, onRetry, onDiscard }: UploadCardProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { photo, progress, error } = upload;
  const percentage = Math.round(useStore(progress) * 100);

  return (
    <Card style={styles.card}>
      <ListRow
        title={t(error ? 'uploadFailed' : 'uploading')}
        subtitle={error ? getErrorMessage(getErrorCode(error)) : t('percentage', { percentage })}
        leading={
          <Image
            source={{ uri: photo.previewUri }}
            accessibilityIgnoresInvertColors
            style={styles.preview}
          />
        }
      />
      {error ? (
        <AdaptiveRow>
          <Button variant="secondary" label={t('discard')} onPress={onDiscard} />
          {!isRejection(error) && (
            <Button label={t('common:retry')} accessibilityLabel={t('retry')} onPress={onRetry} />
          )}
        </AdaptiveRow>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: { gap: 0, paddingTop: spacing.xs },
    preview: { width: size.control, height: size.control, borderRadius: radius.control },
    track: { overflow: 'hidden', backgroundColor: colors.surfaceMuted, borderRadius: radius.pill },
    fill: { height: spacing.sm, backgroundColor: colors.primary },
  })
);
