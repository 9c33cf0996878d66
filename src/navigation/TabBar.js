import { StyleSheet, View } from 'react-native';
import { AppIcon } from '../components/common/AppIcon';
import { AppText } from '../components/common/AppText';
import { Touchable } from '../components/common/Touchable';
import { CARD_SHADOW, RADIUS, SIZE, SPACE } from '../constants/layout';
import { MAX_BADGE_COUNT } from '../constants/limits';
import { TABS } from '../constants/routes';
import { useColors } from '../hooks/useColors';
import { useCompactLayout } from '../hooks/useCompactLayout';

const TAB_ICONS = {
  [TABS.dashboard]: {
    selected: 'view-dashboard',
    idle: 'view-dashboard-outline',
  },
  [TABS.keypad]: { selected: 'dialpad', idle: 'dialpad' },
  [TABS.recents]: { selected: 'clock', idle: 'clock-outline' },
  [TABS.contacts]: {
    selected: 'account-multiple',
    idle: 'account-multiple-outline',
  },
  [TABS.schedule]: {
    selected: 'calendar-clock',
    idle: 'calendar-clock-outline',
  },
};

const TabButton = ({ name, isSelected, badgeCount, onPress }) => {
  const colors = useColors();
  const { isNarrow } = useCompactLayout();
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount ? `${name}, ${badgeCount} new` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && (
        <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
      )}
      <View>
        <AppIcon
          name={TAB_ICONS[name][isSelected ? 'selected' : 'idle']}
          size={24}
          color={color}
        />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.accent }]}>
            <AppText
              variant="caption"
              color="onAccent"
              allowFontScaling={false}
              style={styles.smallText}
            >
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={isNarrow && styles.smallText}
      >
        {name}
      </AppText>
    </Touchable>
  );
};

export const TabBar = ({ state, descriptors, navigation, insets }) => {
  const colors = useColors();
  const selectTab = route => {
    // A focused list scrolls to its top on this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outline,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    boxShadow: CARD_SHADOW,
  },
  tab: {
    flex: 1,
    height: SIZE.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 30,
    height: 4,
    borderRadius: RADIUS.pill,
  },
  badge: {
    position: 'absolute',
    top: -4,
    left: 15,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  smallText: { fontSize: 11 },
});
