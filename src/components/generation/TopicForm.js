import { useController } from 'react-hook-form';

import { hasStatus } from '../../api/errors';
import { useGenerateDraft } from '../../hooks/useGeneration';
import { useIsOnline } from '../../hooks/useSync';
import { CARD_COUNT_RANGE, MAX_TOPIC_LENGTH } from '../../lib/cards/drafts';
import { formatCount } from '../../lib/text';
import {
  Banner,
  Button,
  Chips,
  Column,
  Feature,
  Header,
  Intro,
  Panel,
  Screen,
  Skeleton,
  SliderField,
  TextField,
  useIsCompact,
} from '../ui';

const EXAMPLE_TOPICS = [
  'Baroque painters',
  'Italian for restaurants',
  'How vaccines work',
  'Basics of statistics',
];

function describeFailure(error) {
  if (hasStatus(error, 429)) {
    return {
      title: 'Daily limit reached',
      message: 'You can generate 20 drafts a day. Come back tomorrow.',
    };
  }
  const message = hasStatus(error, 503)
    ? "AI generation isn't available right now."
    : 'Your topic is still here.';
  return { title: "Couldn't generate, try again", message };
}

export function TopicForm({ form, onGenerated }) {
  const { value: count, onChange: setCount } = useController({
    control: form.control,
    name: 'count',
  }).field;
  const { generation, cancelGeneration } = useGenerateDraft();
  const isOnline = useIsOnline();
  const isCompact = useIsCompact();
  const header = <Header title="Generate with AI" />;

  if (generation.isPending) {
    return (
      <Screen
        header={header}
        footer={<Button label="Cancel" variant="secondary" onPress={cancelGeneration} />}
      >
        <Panel variant="hero">
          <Feature
            icon="zap"
            title={`Writing ${formatCount(count, 'card')}`}
            description="This can take up to a minute."
          />
        </Panel>
        <Skeleton heights={[88, 88, 88, 88, 88]} />
      </Screen>
    );
  }
  const footer = (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="wifi-off"
          title="You're offline"
          message="Generating cards needs a connection."
        />
      )}
      {isOnline && generation.isError && (
        <Banner tone="error" {...describeFailure(generation.error)} />
      )}
      <Button
        label={`Generate ${formatCount(count, 'card')}`}
        icon="zap"
        isDisabled={!isOnline}
        onPress={() => form.submitTo(generation, onGenerated)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {!isCompact && (
        <Intro title="What's your topic?" message="You'll review every card before it's saved." />
      )}
      <Column gap="sm">
        <TextField
          control={form.control}
          name="topic"
          label="Topic"
          placeholder="Subject, level and focus"
          maxCharacters={MAX_TOPIC_LENGTH}
          counterThreshold={0}
          multiline
        />
        <Chips
          labels={EXAMPLE_TOPICS}
          onSelect={(topic) => form.setValue('topic', topic, { shouldValidate: true })}
        />
      </Column>
      <Panel>
        <SliderField
          label="Number of cards"
          value={count}
          {...CARD_COUNT_RANGE}
          onChange={setCount}
        />
      </Panel>
      <Banner
        icon="unlock"
        title="Your topic is sent unencrypted"
        message="The AI service sees the topic and the draft it writes. The cards you keep are then encrypted as usual."
      />
    </Screen>
  );
}
