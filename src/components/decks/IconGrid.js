import { chunk } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DECK_ICONS } from '../../lib/cards/schemas';
import { colors, radii } from '../../theme';
import { Column, Icon, Row, Text, Touchable } from '../ui';

const COLUMN_COUNT = 6;

export function IconGrid({ control, name }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Column gap="sm">
      <Text variant="label">Icon</Text>
      <Column gap="xs" role="radiogroup" aria-label="Icon">
        {chunk(DECK_ICONS, COLUMN_COUNT).map((icons) => (
          <Row key={icons[0]} gap="xs">
            {icons.map((icon) => (
              <Touchable
                key={icon}
                role="radio"
                aria-label={icon.replace('-', ' ')}
                aria-checked={icon === value}
                onPress={() => onChange(icon)}
                style={[styles.option, icon === value && styles.selectedOption]}
              >
                <Icon name={icon} size="lg" color={icon === value ? 'onAccent' : 'secondaryText'} />
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  selectedOption: { backgroundColor: colors.accent },
});
