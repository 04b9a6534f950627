import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BillsScreen } from '@/app/bills/bills';
import { Icon, type IconName } from '@/app/components/Icon';
import { ServicesScreen } from '@/app/home/services';
import { TabHeader } from '@/app/home/TabHeader';
import { usePrefetchServices } from '@/app/home/usePrefetchServices';
import { NoticesScreen } from '@/app/notices/notices';
import { useUnreadNoticeCount } from '@/app/notices/useAnnouncements';
import { ProfileScreen } from '@/app/profile/profile';
import { colors } from '@/constants/colors';
import { sizes } from '@/constants/layout';
import { fontFamilies, typography } from '@/constants/typography';

import type { TabParams } from './routes';

// The default height of 49 clips the marks of Thai labels.
const TAB_BAR_HEIGHT = 62;

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Bills: 'file-text',
  Services: 'grid',
  Notices: 'message-square',
  Profile: 'user',
};

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  usePrefetchServices();
  const unreadCount = useUnreadNoticeCount();
  const badgeOptions = {
    tabBarBadge: unreadCount,
    tabBarAccessibilityLabel: t('home.unreadNotices', { count: unreadCount }),
  };

  return (
    <>
      <TabHeader />
      <Tabs.Navigator
        screenListeners={{ tabPress: () => void selectionAsync() }}
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`home.tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`home.tabs.${route.name}`),
          tabBarIcon: ({ color }) => (
            <Icon name={TAB_ICONS[route.name]} size={sizes.iconLarge} color={color} />
          ),
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelStyle: typography.caption,
          tabBarBadgeStyle: styles.badge,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        })}
      >
        <Tabs.Screen name="Bills" component={BillsScreen} />
        <Tabs.Screen name="Services" component={ServicesScreen} />
        <Tabs.Screen
          name="Notices"
          component={NoticesScreen}
          options={unreadCount > 0 ? badgeOptions : undefined}
        />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 11 },
});
