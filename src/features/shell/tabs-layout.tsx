import { router, useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useInboxCount } from '@/features/shared/data/use-inbox-count';
import { useI18n } from '@/i18n';
import { TabBar, type Tab } from '@/ui/tab-bar';
import { useWide } from '@/ui/theme';
import { useKeys } from '@/ui/use-keys';

const TABS = [
  { route: 'index', name: 'library' },
  { route: 'search', name: 'search' },
  { route: 'inbox', name: 'inbox' },
  { route: 'collections', name: 'collections' },
] as const;

function AppTabBar({ state, emitter, navigateToTab }: BottomTabBarProps): ReactElement {
  const { t } = useI18n();
  const unreviewed = useInboxCount();
  const tabs = TABS.map(({ route, name }): Tab => {
    const key = state.routes.find((candidate) => candidate.name === route)?.key ?? route;
    return {
      label: t(`tab.${name}`),
      icon: name,
      badge: name === 'inbox' ? unreviewed : undefined,
      selected: state.routes[state.index]?.key === key,
      onPress() {
        emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        navigateToTab(key);
      },
    };
  });
  return <TabBar title={t('app.name')} tabs={tabs} />;
}

export function TabsLayout(): ReactElement {
  useKeys(useIsFocused() ? { '/': () => router.navigate('/search') } : null);
  return (
    <Tabs
      tabBar={(props) => <AppTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: useWide() ? 'left' : 'bottom' }}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
