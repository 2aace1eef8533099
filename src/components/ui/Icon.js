import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, radii, sizes } from '../../theme';

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, size = 'md', color = 'secondaryText' }) {
  return <Feather name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}

export function IconTile({ name }) {
  return (
    <View style={styles.tile}>
      <Icon name={name} size="lg" color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
});
