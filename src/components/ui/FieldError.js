import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

export function FieldError({ error }) {
  const message = error?.message;

  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text variant="secondary" color="error" role="alert">
      {message}
    </Text>
  );
}
