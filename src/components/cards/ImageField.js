import { useController } from 'react-hook-form';

import { usePickImage } from '../../hooks/useCards';
import { useRuntime } from '../../hooks/useRuntime';
import { Banner, Button, ButtonRow, Column, Text } from '../ui';
import { StoredImage } from './StoredImage';
import { ZoomableImage } from './ZoomableImage';

export function ImageField({ control, name }) {
  const { value: image, onChange } = useController({ control, name }).field;
  const { openSystemSettings } = useRuntime();
  const pickImage = usePickImage();

  function getPickerProps(source) {
    const onSuccess = ({ base64 }) => base64 && onChange({ base64 });
    return {
      variant: 'secondary',
      isBusy: pickImage.isPending && pickImage.variables === source,
      onPress: () => pickImage.mutate(source, { onSuccess }),
    };
  }

  return (
    <Column gap="sm">
      <Text variant="label">Image</Text>
      {pickImage.isError && (
        <Banner tone="error" title="Couldn't use that image" message="Try another photo." />
      )}
      {pickImage.data?.status === 'denied' && (
        <Banner
          tone="warning"
          icon="camera-off"
          title="No camera access"
          message="Allow it in your phone's settings."
          action={<Button label="Open" variant="plain" onPress={openSystemSettings} />}
        />
      )}
      {image ? (
        <>
          {image.id ? <StoredImage id={image.id} /> : <ZoomableImage base64={image.base64} />}
          <Button label="Remove image" icon="x" variant="link" onPress={() => onChange(null)} />
        </>
      ) : (
        <ButtonRow>
          <Button label="Camera" icon="camera" {...getPickerProps('camera')} />
          <Button label="Gallery" icon="image" {...getPickerProps('gallery')} />
        </ButtonRow>
      )}
    </Column>
  );
}
