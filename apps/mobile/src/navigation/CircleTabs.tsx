import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui';
import { ChatScreen } from '@/features/chat';
import { useCircle } from '@/features/circles';
import { DashboardScreen } from '@/features/dashboard';
import { MembersScreen } from '@/features/members';
import { RecordsScreen } from '@/features/records';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { TabIcon } from './TabIcon';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 68;
// Four labels share one row, so they cannot grow as far as other text.
const MAX_LABEL_SCALE = 1.3;

const Tabs = createBottomTabNavigator<TabParamList>();

export function CircleTabs(): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'tabs' });
  const insets = useSafeAreaInsets();
  const { crashReporter } = useServices();
  const circleId = useCircle().id;

  useEffect(() => {
    crashReporter.setCircleId(circleId);
    return () => crashReporter.setCircleId(null);
  }, [crashReporter, circleId]);

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: t(route.name),
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs },
        tabBarIcon: ({ focused }) => <TabIcon tabName={route.name} isSelected={focused} />,
        tabBarLabel: ({ focused }) => (
          <Text
            variant="captionStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            color={focused ? 'primary' : 'textSecondary'}
            style={{ marginTop: spacing.xs }}
          >
            {t(route.name)}
          </Text>
        ),
      })}
    >
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Chat" component={ChatScreen} />
      <Tabs.Screen name="Records" component={RecordsScreen} />
      <Tabs.Screen name="Circle" component={MembersScreen} />
    </Tabs.Navigator>
  );
}
