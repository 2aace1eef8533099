import { useController } from 'react-hook-form';

import { usePickImage } from '../../hooks/useCards';
import { useRuntime } from '../../hooks/useRuntime';
import { Banner, Button, ButtonRow, Column, ConfirmSheet, Text } from '../ui';
import { StoredImage } from './StoredImage';
import { ZoomableImage } from './ZoomableImage';
import { useSheet } from '../../hooks/useSheet';

export function ImageField({ control, name }) {
  const { value: image, onChange } = useController({ control, name }).field;
  const { openSystemSettings } = useRuntime();
  const pickImage = usePickImage();
  const permissionSheet = useSheet();

  function openSettings() {
    permissionSheet.close();
    openSystemSettings();
  }

  function handlePicked({ status, base64 }) {
    if (status === 'picked') onChange({ base64 });
    if (status === 'denied') permissionSheet.open();
  }

  function getPickerProps(source) {
    return {
      variant: 'secondary',
      isBusy: pickImage.isPending && pickImage.variables === source,
      onPress: () => pickImage.mutate(source, { onSuccess: handlePicked }),
    };
  }

  return (
    <Column gap="sm">
      <Text variant="label">Image</Text>
      {pickImage.isError && (
        <Banner tone="error" title="Couldn't use that image" message="Try another photo." />
      )}
      <ConfirmSheet
        sheet={permissionSheet}
        title="No camera access"
        message="To take a photo, allow Hushcards to use the camera in your phone's settings."
        confirmLabel="Open settings"
        isDestructive={false}
        onConfirm={openSettings}
      />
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
