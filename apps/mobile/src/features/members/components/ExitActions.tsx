import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useCircle, useOpenCircle } from '@/features/circles';
import { leaveCircle } from '@/services/api/endpoints/members';

import { ConfirmedAction } from './ConfirmedAction';

/** A member can leave the circle. Its owner can only delete it. */
export function ExitActions(): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const { id: circleId, role, memberCount } = useCircle();
  const openCircle = useOpenCircle();

  if (role !== 'owner') {
    return (
      <ConfirmedAction
        action="leaveCircle"
        icon="exit-to-app"
        sendRequest={leaveCircle}
        onSuccess={() => openCircle(null)}
      />
    );
  }
  return (
    <>
      <Button
        label={t('deletion.title')}
        variant="dangerLink"
        icon="trash-can-outline"
        onPress={() => navigation.navigate('DeleteCircle', { circleId })}
      />
      {memberCount > 1 && (
        <Text variant="detail" color="textSecondary" style={styles.hint}>
          {t('ownerLeavingHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { textAlign: 'center' },
});
