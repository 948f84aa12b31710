import { otherSide, type Side } from '@fruit/domain/accounts/roles';
import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import { Redirect, Tabs, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useUnreadCount } from '@/hooks/activity/useUnread';
import { useCanAct } from '@/hooks/session';
import { setSide } from '@/stores/session';
import { useHeaderOptions } from '@/styles/navigation';
import { useIsSmallPhone, useTheme } from '@/styles/theme';
import { HOME_OF } from '@/utils/routes';
import { OfflineKeeper } from './OfflineKeeper';
import { ScreenBoundary } from './ScreenBoundary';

const TABS = {
  buyer: ['market', 'orders', 'suppliers', 'activity', 'more'],
  supplier: ['home', 'orders', 'customers', 'activity', 'more'],
} as const;

const ICONS = {
  market: 'storefront',
  home: 'home',
  orders: 'receipt-long',
  suppliers: 'local-shipping',
  customers: 'store',
  activity: 'notifications',
  more: 'menu',
} as const;

/** What a tab's badge counts, on its own side. Activity counts everything. */
const SUBJECTS = {
  market: [],
  home: [],
  orders: ['order'],
  suppliers: ['link'],
  customers: ['link'],
  more: ['thread', 'tender'],
} as const;

const BAR_HEIGHT = 56;

/** The bar's own buttons do not show that they are pressed. */
const tabButton = ({ role, style, onPress, children, ...aria }: BottomTabBarButtonProps) => (
  <Touchable
    role={role}
    aria-label={aria['aria-label']}
    aria-selected={aria['aria-selected']}
    onPress={onPress}
    style={style}
  >
    {children}
  </Touchable>
);

export function SideTabs({ side }: { side: Side }) {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const headerOptions = useHeaderOptions();
  const insets = useSafeAreaInsets();
  const small = useIsSmallPhone();
  const countUnread = useUnreadCount();
  const allowed = useCanAct(side);

  useFocusEffect(
    useCallback(() => {
      if (allowed) setSide(side);
    }, [allowed, side]),
  );

  if (!allowed) return <Redirect href={HOME_OF[otherSide(side)]} />;
  return (
    <>
      <OfflineKeeper side={side} />
      <Tabs
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        screenOptions={{
          ...headerOptions,
          tabBarButton: tabButton,
          tabBarLabelPosition: 'below-icon',
          tabBarActiveTintColor: colors.accentText,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
          // A label may use its tab's padding, which "Fournisseurs" needs on a small phone.
          tabBarLabelStyle: {
            fontFamily: fonts.semibold,
            fontSize: small ? 10 : 11,
            lineHeight: 14,
            marginHorizontal: -5,
            maxWidth: '120%',
          },
          tabBarBadgeStyle: {
            backgroundColor: colors.danger,
            color: colors.onDanger,
            fontFamily: fonts.semibold,
            fontSize: 11,
          },
        }}
      >
        {TABS[side].map((name) => {
          const label = t(`tabs.${name}`);
          const number = name === 'activity' ? countUnread() : countUnread(side, SUBJECTS[name]);
          return (
            <Tabs.Screen
              key={name}
              name={name}
              options={{
                title: label,
                tabBarLabel: label,
                tabBarBadge: number > 99 ? '99+' : number || undefined,
                tabBarAccessibilityLabel: number > 0 ? t('tabs.unread', { tab: label, number }) : label,
                tabBarIcon: ({ focused }) => (
                  <Icon name={ICONS[name]} size={24} color={focused ? 'accent' : 'secondary'} />
                ),
              }}
            />
          );
        })}
      </Tabs>
    </>
  );
}
