import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { DraftReview } from '../../components/generation/DraftReview';
import { TopicForm } from '../../components/generation/TopicForm';
import { usePreservedInput, useRestoredInput } from '../../hooks/useUnsavedInput';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { DEFAULT_CARD_COUNT, generationSchema } from '../../lib/cards/drafts';

export default function GenerateScreen() {
  const { topic = '' } = useLocalSearchParams();
  const restoredInput = useRestoredInput();
  const form = useValidatedForm(
    generationSchema,
    { topic, count: DEFAULT_CARD_COUNT },
    restoredInput?.values,
  );
  const [draft, setDraft] = useState(restoredInput?.draft ?? null);
  usePreservedInput('/generate', () =>
    form.getValues('topic') ? { values: form.getValues(), draft } : null,
  );

  return draft ? (
    <DraftReview draft={draft} onChange={setDraft} />
  ) : (
    <TopicForm form={form} onGenerated={setDraft} />
  );
}
