import { StyleSheet, View } from 'react-native';

import { colors, contentColumn, maxFontScales, radii, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const TAB_ICONS = {
  index: 'home',
  library: 'book-open',
  progress: 'trending-up',
  settings: 'settings',
};

export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.capsule, isSelected && styles.selectedCapsule]}
              >
                <Icon name={TAB_ICONS[route.name]} size="lg" color={color} />
              </View>
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.display}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.input },
  tabs: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  capsule: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  selectedCapsule: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
});
