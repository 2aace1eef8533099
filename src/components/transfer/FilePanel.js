import { Column, IconButton, IconTile, Panel, Row, Text } from '../ui';
import { formatFileSize } from './formatFileSize';

/** The picked file, at the top of each step of an import. `children` go below its name. */
export function FilePanel({ file, onPickFile, children }) {
  return (
    <Panel variant="hero">
      <Row>
        <IconTile name={file.text ? 'file-text' : 'lock'} />
        <Column gap="none" fills>
          <Text variant="button" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="secondary">
            {file.text ? 'Text' : 'Encrypted'} · {formatFileSize(file.size)}
          </Text>
        </Column>
        <IconButton label="Choose another file" icon="folder" variant="link" onPress={onPickFile} />
      </Row>
      {children}
    </Panel>
  );
}
