import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { EntryLink } from '@/services/api/types';
import { createThemedStyles, radius, spacing } from '@/theme';

interface ObservationLinkProps {
  link: EntryLink;
  /** A list item shows its label. Any other link follows the sentence that contains the label. */
  isListItem: boolean;
}

export function ObservationLink({ link, isListItem }: ObservationLinkProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const circleId = useCircle().id;
  const { observationId, label } = link;
  return (
    <Touchable
      role="link"
      aria-label={t('openEntryLabel', { label })}
      onPress={() => navigation.navigate('ObservationDetail', { circleId, observationId })}
      style={isListItem ? styles.listItem : styles.textLink}
    >
      {isListItem ? (
        <>
          <Text variant="detail" style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-right" />
        </>
      ) : (
        <Text variant="bodyStrong" color="primary">
          {t('openEntry')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    listItem: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      padding: spacing.sm,
      paddingStart: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.tones.neutral.background,
    },
    label: { flexShrink: 1 },
    // The touch target is taller than its text, so it needs no gap around it.
    textLink: {
      justifyContent: 'center',
      marginVertical: -spacing.md,
      paddingVertical: spacing.sm,
    },
  })
);
