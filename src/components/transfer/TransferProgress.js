import { formatPercent } from '../../lib/text';
import { Button, EmptyState, Header, ProgressBar, Screen, Text } from '../ui';

/** `range` is the part of the bar that the stage fills. */
const STAGES = {
  collecting: { icon: 'layers', label: 'Collecting your cards', range: [0, 0.6] },
  encrypting: { icon: 'lock', label: 'Encrypting the file', range: [0.6, 0.7] },
  writing: { icon: 'lock', label: 'Saving the file', range: [0.7, 1] },
  reading: { icon: 'file-text', label: 'Reading the file', range: [0, 1] },
  checking: { icon: 'unlock', label: 'Checking the cards', range: [0, 1] },
  importing: { icon: 'download', label: 'Adding your cards', range: [0, 0.95] },
};

/** The screen of a running `mutation` from useTransfer. */
export function TransferProgress({ title, mutation: { progress, cancelTask } }) {
  const { icon, label, range } = STAGES[progress.stage];
  const [start, end] = range;
  const fraction = start + (end - start) * progress.fraction;
  return (
    <Screen
      header={<Header title={title} />}
      footer={<Button label="Cancel" variant="secondary" onPress={cancelTask} />}
    >
      <EmptyState icon={icon} title={label} message="Keep Hushcards open until it's done.">
        <ProgressBar label={label} fraction={fraction} gradient="heroBar" />
        <Text variant="caption" isCentered isTabular>
          {formatPercent(fraction)}
        </Text>
      </EmptyState>
    </Screen>
  );
}
