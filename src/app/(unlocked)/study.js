import { Stack, useLocalSearchParams } from 'expo-router';

import { NothingToStudy } from '../../components/study/NothingToStudy';
import { StudyHeader } from '../../components/study/StudyHeader';
import { StudyStep } from '../../components/study/StudyStep';
import { Summary } from '../../components/study/Summary';
import { ErrorBanner, Header, QueryView, Screen } from '../../components/ui';
import { useStudySession } from '../../hooks/useStudySession';
import { summarizeStudySession } from '../../lib/scheduling/studySession';
import { sizes } from '../../theme';

// On iOS the back swipe would compete with the swipe that rates a card.
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function StudyScreen() {
  const { deckId = null } = useLocalSearchParams();
  const { sessionQuery, stepError, rateCard, undoRating } = useStudySession(deckId);
  const { card, history = [] } = sessionQuery.data ?? {};

  if (!card && history.length === 0) {
    return (
      <Screen header={<Header />}>
        <QueryView query={sessionQuery} skeletonHeights={[400, 60]}>
          {() => <NothingToStudy deckId={deckId} />}
        </QueryView>
      </Screen>
    );
  }

  const summary = summarizeStudySession(sessionQuery.data);
  if (!card) {
    return <Summary summary={summary} deckId={deckId} error={stepError} onUndo={undoRating} />;
  }
  return (
    <Screen
      isScrollable={false}
      maxWidth={sizes.studyMaxWidth}
      header={<StudyHeader summary={summary} onUndo={undoRating} />}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <ErrorBanner error={stepError} />
      <StudyStep key={`${card.id}:${history.length}`} card={card} onRate={rateCard} />
    </Screen>
  );
}
