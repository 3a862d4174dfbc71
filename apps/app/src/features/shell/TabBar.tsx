import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { localDigits } from '@/i18n/digits';
import { sidesOf } from '@/ui/direction';
import { webProps } from '@/ui/keys';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout, useTheme } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

/** Tabs along the bottom on phones, and a rail down the side on wider screens. */
export const TabBar = memo(function TabBar({ state, descriptors, navigation }: Omit<BottomTabBarProps, 'insets'>) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const { color } = useTheme();
  const rail = useLayout() !== 'phone';
  const frame = rail
    ? [styles.rail, { paddingTop: insets.top + 10, paddingStart: sidesOf(insets).start + 4 }]
    : [styles.bottom, { paddingBottom: insets.bottom }];
  return (
    <View role="navigation" style={frame}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const tone = focused ? 'accent' : 'muted';
        return (
          <Touchable
            key={route.key}
            aria-label={tabBarAccessibilityLabel ?? title}
            accessibilityState={{ selected: focused }}
            {...webProps({ 'aria-current': focused ? 'page' : undefined })}
            filled={focused}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, rail ? styles.railTab : styles.bottomTab, rail && focused && styles.current]}
          >
            <View>
              {tabBarIcon?.({ focused, color: color[tone], size: rail ? 20 : 22 })}
              {tabBarBadge !== undefined && (
                <View style={styles.badge}>
                  <Text variant="tiny" tone="onAccent" allowFontScaling={false}>
                    {localDigits(tabBarBadge)}
                  </Text>
                </View>
              )}
            </View>
            <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = makeStyles(({ color }) => ({
  rail: { gap: 4, paddingEnd: 4, borderEndWidth: 1, borderColor: color.line, backgroundColor: color.sunken },
  bottom: { flexDirection: 'row', borderTopWidth: 1, borderColor: color.line, backgroundColor: color.surface },
  tab: { minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
  railTab: { width: 56, borderRadius: RADIUS.card },
  bottomTab: { flex: 1, paddingTop: 2 },
  badge: {
    position: 'absolute',
    top: -4,
    start: 14,
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS.round,
    backgroundColor: color.accent,
  },
  current: { backgroundColor: color.accentTint },
}));
