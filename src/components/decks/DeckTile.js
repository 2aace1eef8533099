import { Column, Icon, IconTile, Panel, Text, Touchable, useIsCompact } from '../ui';

/** The row that represents a deck in every list. `children` go below the name. */
export function DeckTile({ icon, name, children, ...touchableProps }) {
  const isCompact = useIsCompact();
  return (
    <Touchable {...touchableProps}>
      <Panel variant="row">
        <IconTile name={icon} />
        <Column gap="xs" fills>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          {children}
        </Column>
        {!isCompact && <Icon name="chevron-right" />}
      </Panel>
    </Touchable>
  );
}
