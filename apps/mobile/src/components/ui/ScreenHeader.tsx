import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_HEADER_FONT_SCALE, size, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === route.key);

  return (
    <View style={[styles.header, isFirstScreen && styles.headerWithoutBack]}>
      {!isFirstScreen && (
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  headerWithoutBack: { paddingLeft: spacing.screen },
  text: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center' },
});
