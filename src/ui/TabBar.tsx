import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING, SPRING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { TAB_ROLE } from './tabRole';

export interface TabItem {
  routeName: string;
  label: string;
  icon: IconSource;
}

interface TabBarProps {
  tabs: readonly TabItem[];
  activeIndex: number;
  onSelect: (tab: TabItem) => void;
}

const INDICATOR_WIDTH = 54;
const INDICATOR_HEIGHT = 32;
const TOP_PADDING = 9;

export function TabBar({ tabs, activeIndex, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / tabs.length;
  const indicatorX = tabWidth * (activeIndex + 0.5) - INDICATOR_WIDTH / 2;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorX, SPRING) }],
  }));

  return (
    <View style={styles.backdrop}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
      >
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        {tabs.map((tab, index) => {
          const isActive = index === activeIndex;
          return (
            <Pressable
              key={tab.routeName}
              role={TAB_ROLE}
              aria-label={tab.label}
              aria-selected={isActive}
              onPress={() => onSelect(tab)}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <View style={styles.icon}>
                <Icon source={tab.icon} color={isActive ? 'onAccent' : 'onTabBar'} />
              </View>
              <AppText
                variant="tag"
                color={isActive ? 'primary' : 'onTabBar'}
                maxFontSizeMultiplier={1.3}
              >
                {tab.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: TOP_PADDING },
  icon: { height: INDICATOR_HEIGHT, justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    top: TOP_PADDING,
    left: 0,
    width: INDICATOR_WIDTH,
    height: INDICATOR_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  pressed: { opacity: 0.7 },
}));
