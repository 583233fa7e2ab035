import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { ReadingRow, useAuthorName } from '@/features/observations';
import { joinDetails, useFormatters } from '@/localization';
import { createThemedStyles, radius, spacing } from '@/theme';

import type { RecordListItem } from '../listItems';

/** One slice of a day's card. The list recycles rows, so the card cannot wrap them. */
export const RecordRow = memo(function RecordRow({
  reading,
  isFirstOfDay,
  isLastOfDay,
  hasConcern,
}: RecordListItem & { hasConcern: boolean }): ReactElement {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: circleId, timeZone } = useCircle();
  const { formatDay, formatTime } = useFormatters();
  const getAuthorName = useAuthorName();

  return (
    <View>
      {isFirstOfDay && (
        <Text role="heading" variant="heading" style={styles.heading}>
          {formatDay(reading.localDate, timeZone)}
        </Text>
      )}
      <View
        style={[styles.slice, isFirstOfDay && styles.firstSlice, isLastOfDay && styles.lastSlice]}
      >
        {!isFirstOfDay && <View style={styles.divider} />}
        <ReadingRow
          reading={reading}
          subtitle={joinDetails(formatTime(reading.observedAt, timeZone), getAuthorName(reading))}
          badge={hasConcern ? <Badge label={t('concern')} tone="danger" /> : undefined}
          onPress={() =>
            navigation.navigate('ObservationDetail', { circleId, observationId: reading.id })
          }
        />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
    slice: {
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    firstSlice: {
      paddingTop: spacing.xs,
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastSlice: {
      paddingBottom: spacing.xs,
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    divider: { height: 1, backgroundColor: colors.border },
  })
);
