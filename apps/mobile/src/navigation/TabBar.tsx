import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, getTint, Icon, radius, spacing, Text, Touchable, useTheme } from '@/design';
import { useRouteRegistry } from './registry';
import type { TabDefinition } from './types';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { tabs } = useRouteRegistry();

  function selectTab(name: string, index: number) {
    // `tabPress` scrolls the focused tab's list to the top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, surface]}>
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.index === index}
          onPress={() => selectTab(tab.name, index)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

const useNoBadgeCount = () => 0;

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation('design');
  const { colors } = useTheme();
  const { useBadgeCount = useNoBadgeCount } = tab;
  const count = useBadgeCount();
  const label = tab.getLabel();
  const color = isSelected ? 'accent' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('unreadTab', { label, count }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: getTint(colors.accent) }]}>
        <Icon icon={tab.icon} size={22} color={color} />
        {count > 0 && (
          <View style={styles.badge}>
            <CountBadge count={count} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        weight="bold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: spacing.xs },
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 54,
    height: 30,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: -6, left: 32, transform: [{ scale: 0.85 }] },
});
