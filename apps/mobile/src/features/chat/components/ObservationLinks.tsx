import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useCircle } from '@/features/circles';
import type { EntryLink } from '@/services/api/types';
import { spacing } from '@/theme';

export function ObservationLinks({ links }: { links: EntryLink[] }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const circleId = useCircle().id;
  return (
    <View style={styles.links}>
      {links.map(({ observationId, label }) => (
        <Touchable
          key={observationId}
          role="link"
          aria-label={t('openEntryLabel', { label })}
          onPress={() => navigation.navigate('ObservationDetail', { circleId, observationId })}
          style={styles.link}
        >
          <Text variant="bodyStrong" color="primary">
            {links.length === 1 ? t('openEntry') : label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, so they need no gap around them.
  links: { marginVertical: -spacing.md },
  link: { justifyContent: 'center', paddingVertical: spacing.md },
});
