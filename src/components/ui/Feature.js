import { IconTile } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export function Feature({ icon, title, description }) {
  return (
    <Row gap="lg">
      <IconTile name={icon} />
      <Column gap="none" fills>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </Column>
    </Row>
  );
}
