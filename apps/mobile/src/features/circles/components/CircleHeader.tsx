import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, BottomSheet, Icon, Notice, Text, Touchable } from '@/components/ui';
import { getConditionLabel } from '@/features/catalog';
import { joinDetails } from '@/localization';
import { useIsOnline } from '@/services/network/useIsOnline';
import { MAX_HEADER_FONT_SCALE, spacing } from '@/theme';

import { useCircles } from '../hooks/useCircles';
import { CircleActions } from './CircleActions';
import { CircleList } from './CircleList';
import { useCircle } from './CircleProvider';
import { SettingsButton } from './SettingsButton';

/** The header of the four tabs. It names the person, switches circles and flags stale data. */
export function CircleHeader(): ReactElement {
  const { t } = useTranslation(['circles', 'common']);
  const { personName, birthYear, conditions } = useCircle();
  const { data: circles = [], isError: isServerUnreachable } = useCircles();
  const isOnline = useIsOnline();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const closeSwitcher = (): void => setIsSwitcherOpen(false);
  const details = joinDetails(
    birthYear !== null && String(new Date().getFullYear() - birthYear),
    conditions.map(getConditionLabel).join(', ')
  );

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={t('switchCircle', { name: personName })}
          onPress={() => setIsSwitcherOpen(true)}
          style={styles.switcher}
        >
          <Avatar name={personName} />
          <View style={styles.shrinking}>
            <View style={styles.nameRow}>
              <Text
                variant="title"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.shrinking}
              >
                {personName}
              </Text>
              <Icon name="chevron-down" />
            </View>
            {details ? (
              <Text
                variant="detail"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {details}
              </Text>
            ) : null}
          </View>
        </Touchable>
        <SettingsButton />
      </View>
      {(!isOnline || isServerUnreachable) && (
        <View style={styles.notice}>
          <Notice icon="wifi-off" tone="warning" message={t('common:offlineBanner')} />
        </View>
      )}
      {isSwitcherOpen && (
        <BottomSheet title={t('title')} onClose={closeSwitcher}>
          <CircleList circles={circles} />
          <CircleActions onNavigate={closeSwitcher} />
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.screen,
  },
  switcher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinking: { flexShrink: 1 },
  notice: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
