import { IconTile } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

export function Feature({ icon, title, description }) {
  const titleVariant = useIsCompact() ? 'button' : 'bodyStrong';
  return (
    <Row gap="lg">
      <IconTile name={icon} />
      <Column gap="none" fills>
        <Text variant={titleVariant}>{title}</Text>
        <Text variant="secondary">{description}</Text>
      </Column>
    </Row>
  );
}
