import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Illustration } from './Illustration';
import { Column } from './layout';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';
import { describeError } from '../../lib/errorMessages';
import { spacing } from '../../theme';

/** `children` are the actions. */
export function EmptyState({ icon, title, message, children }) {
  const messageVariant = useIsCompact() ? 'secondary' : 'body';
  return (
    <Column gap="lg" style={styles.container}>
      <Illustration icon={icon} />
      <Column gap="sm">
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text variant={messageVariant} color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

export function ErrorState({ error, onRetry, children }) {
  return (
    <EmptyState icon="alert-circle" {...describeError(error)}>
      <Button label="Retry" icon="refresh-cw" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  actions: { marginTop: spacing.sm },
});
