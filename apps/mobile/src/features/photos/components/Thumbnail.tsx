import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import type { AttachmentResponse } from '@/services/api/types';
import { createThemedStyles, radius, spacing, useColors } from '@/theme';

import { usePhotoUri } from '../hooks/usePhotoUri';

interface ThumbnailProps {
  attachment: AttachmentResponse;
  accessibilityLabel: string;
  onPress: () => void;
}

export function Thumbnail({
  attachment,
  accessibilityLabel,
  onPress,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { data: uri, isPending, isError } = usePhotoUri(attachment, 'thumbnail');

  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.cell}>
      <View style={styles.frame}>
        {isPending && <ActivityIndicator color={colors.primary} />}
        {isError && <Icon name="image-off-outline" />}
        {uri && (
          <Image
            source={{ uri }}
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cell: { width: '33.3%', padding: spacing.xs },
    frame: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
    },
  })
);
