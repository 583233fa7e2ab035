import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Text, useToast } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { useFormatters } from '@/localization';
import type { InviteResponse } from '@/services/api/types';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { formatCode, spellCode } from '../invites';

export function InviteCard({ invite }: { invite: InviteResponse }): ReactElement {
  const { t } = useTranslation('members', { keyPrefix: 'invite' });
  const { sharing } = useServices();
  const toast = useToast();
  const expiryTime = useFormatters().formatDayAndTime(invite.expiresAt, useCircle().timeZone);
  const code = formatCode(invite.code);

  function shareInvite(): void {
    sharing.shareText(t('shareText', { code, link: invite.link })).catch(toast.showError);
  }

  return (
    <Card isHighlighted>
      <Text
        selectable
        aria-label={spellCode(invite.code)}
        variant="display"
        color="primary"
        style={styles.code}
      >
        {code}
      </Text>
      <Text variant="detail" color="textSecondary" style={styles.expiry}>
        {t('expiry', { expiryTime })}
      </Text>
      <Button label={t('share')} icon="share-variant-outline" onPress={shareInvite} />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { marginTop: spacing.md, textAlign: 'center', letterSpacing: spacing.xs },
  expiry: { marginBottom: spacing.sm, textAlign: 'center' },
});
