import { Redirect, useLocalSearchParams } from 'expo-router';

import { CardEditor } from '../../../components/cards/CardEditor';
import { useRestoredInput } from '../../../hooks/useUnsavedInput';
import { idSchema } from '../../../lib/cards/schemas';

export default function NewCardScreen() {
  const { deckId } = useLocalSearchParams();
  const restoredInput = useRestoredInput();
  // A deep link can carry any deckId.
  if (!idSchema.safeParse(deckId).success) return <Redirect href="/" />;
  return <CardEditor deckId={deckId} restoredValues={restoredInput?.values} />;
}
