import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';

import { TabBar, type TabItem } from '@/ui/TabBar';

import { DeferredTheme } from './DeferredTheme';

const TABS: readonly TabItem[] = [
  { routeName: 'index', label: 'Calculator', icon: Calculator },
  { routeName: 'recipes', label: 'Recipes', icon: NotebookText },
  { routeName: 'help', label: 'Help', icon: BookOpen },
  { routeName: 'settings', label: 'Settings', icon: Settings2 },
];

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return (
    <TabBar
      tabs={TABS}
      activeIndex={state.index}
      onSelect={({ routeName }) => navigation.navigate(routeName)}
    />
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <DeferredTheme>{children}</DeferredTheme>}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
