import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useCircle } from '@/features/circles';
import { createThemedStyles, radius, size, spacing, useColors, useIsLargeText } from '@/theme';

import { useTabNavigation } from '../hooks/useTabNavigation';
import { HeroGradient } from './HeroGradient';

const VARIANTS = {
  author: { title: 'heroTitle', prompt: 'heroPrompt', icon: 'microphone', tabName: 'Chat' },
  viewer: {
    title: 'viewerHeroTitle',
    prompt: 'viewerHeroPrompt',
    icon: 'notebook-outline',
    tabName: 'Records',
  },
} as const;

export function HeroCard({ unloggedTopics }: { unloggedTopics: string[] }): ReactElement {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const navigation = useTabNavigation();
  const { personName, role } = useCircle();
  const { title, prompt, icon, tabName } = role === 'viewer' ? VARIANTS.viewer : VARIANTS.author;
  const topics = unloggedTopics.join(', ');
  return (
    <Touchable onPress={() => navigation.navigate(tabName)} style={styles.card}>
      <HeroGradient />
      <View style={styles.text}>
        <Text variant="heading" color="onHero">
          {t(title, { personName })}
        </Text>
        <Text variant="detail" color="onHeroSecondary">
          {topics ? t('unlogged', { topics }) : t(prompt)}
        </Text>
      </View>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon name={icon} color={colors.heroEnd} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.card,
      overflow: 'hidden',
      backgroundColor: colors.heroEnd,
    },
    text: { flex: 1 },
    icon: {
      width: size.control,
      height: size.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.onHero,
    },
  })
);
