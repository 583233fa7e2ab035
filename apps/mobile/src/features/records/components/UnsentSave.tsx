import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Notice, useErrorMessage } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { groupReadings, isOutsideRange, ReadingRow } from '@/features/observations';
import { useFormatters } from '@/localization';
import type { OutboxItemOfKind } from '@/store';
import { spacing } from '@/theme';

/** A save that is still in the outbox, because it is queued or was rejected. */
export function UnsentSave({
  item: { id, circleId, body, rejection },
}: {
  item: OutboxItemOfKind<'save'>;
}): ReactElement {
  const { t } = useTranslation('records', { keyPrefix: 'unsent' });
  const navigation = useNavigation();
  const { timeZone, vitalRanges } = useCircle();
  const { formatDayAndTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isAbnormal = body.observations.some((row) => isOutsideRange(row, vitalRanges));

  return (
    <Card style={styles.card}>
      {rejection ? (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={t('rejected', { reason: getErrorMessage(rejection.code) })}
        />
      ) : (
        <Notice
          icon="cloud-upload-outline"
          tone={isAbnormal ? 'danger' : 'warning'}
          message={t(isAbnormal ? 'queuedOutsideRange' : 'queued')}
        />
      )}
      {groupReadings(body.observations).map((reading) => (
        <ReadingRow
          key={reading.id}
          reading={reading}
          subtitle={formatDayAndTime(reading.observedAt, timeZone)}
        />
      ))}
      {rejection && (
        <Button
          label={t('review')}
          variant="secondary"
          onPress={() => navigation.navigate('Review', { circleId, rejectedSaveId: id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.md },
});
