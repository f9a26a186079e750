import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { playHaptic } from '@/hooks/haptics';
import { motion, radius, spacing } from '@/theme/tokens';
import { createStylesHook, useTheme } from '@/theme/useTheme';

const TABS = [
  { routeName: 'index', label: 'Bench', icon: 'brush' },
  { routeName: 'shelf', label: 'Shelf', icon: 'flask' },
  { routeName: 'workshop', label: 'Workshop', icon: 'storefront' },
] as const;

const PILL_HEIGHT = 62;
const PILL_PADDING = 5;
const SIDE_MARGIN = 14;
const IS_IOS = Platform.OS === 'ios';
/** Android's blur is too slow for a bar over a scrolling list. */
const HAS_BLUR = IS_IOS;

interface TabBarProps extends BottomTabBarProps {
  onHeightChange: (height: number) => void;
}

export function TabBar({ state, navigation, insets, onHeightChange }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const selectedIndex = state.index;
  const highlightIndex = useDerivedValue(() => withSpring(selectedIndex, motion.spring));
  const highlightPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: `${highlightIndex.get() * 100}%` }],
  }));

  // Android's inset can be a bar of buttons; the iOS home indicator leaves room above itself.
  const bottomGap = IS_IOS ? insets.bottom - spacing.sm : insets.bottom + spacing.sm;
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(bottomGap, spacing.md) }]}
    >
      {/* Without a blur to show it through, content fades out below the bar. */}
      {!HAS_BLUR && (
        <LinearGradient
          colors={[colors.clearBackground, colors.background]}
          locations={[0, 0.7]}
          style={styles.fade}
        />
      )}
      <View style={styles.pill}>
        <View style={styles.surface}>
          {HAS_BLUR && <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />}
          <View style={styles.tint} />
        </View>
        <View role="tablist" style={styles.tabs}>
          <Animated.View style={[styles.highlight, highlightPosition]} />
          {TABS.map(({ routeName, label, icon }, index) => {
            const isSelected = index === selectedIndex;
            const color = isSelected ? 'gold' : 'secondary';
            return (
              <Touchable
                key={routeName}
                role="tab"
                label={label}
                aria-selected={isSelected}
                onPress={() => {
                  if (isSelected) return;
                  playHaptic('selection');
                  navigation.navigate(routeName, state.routes[index]?.params);
                }}
                style={styles.tab}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
                <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: SIDE_MARGIN,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  pill: {
    width: '100%',
    maxWidth: 420,
    minHeight: PILL_HEIGHT,
    padding: PILL_PADDING,
    borderRadius: radius.pill,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  surface: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  tint: { flex: 1, backgroundColor: HAS_BLUR ? colors.tabBarOverBlur : colors.tabBar },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / TABS.length}%`,
    borderRadius: radius.pill,
    backgroundColor: colors.goldTint,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.xs },
}));
