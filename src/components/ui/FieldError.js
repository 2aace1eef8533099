import { Text } from './Text';

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <Text variant="secondary" color="error" role="alert" aria-live="polite">
      {error.message}
    </Text>
  );
}
