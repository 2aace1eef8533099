import { CardRow } from '../../../components/cards/CardRow';
import { ActivityPanel } from '../../../components/progress/ActivityPanel';
import { ForecastPanel } from '../../../components/progress/ForecastPanel';
import { RecallPanel } from '../../../components/progress/RecallPanel';
import { StreakPanel } from '../../../components/progress/StreakPanel';
import {
  Button,
  EmptyState,
  goHome,
  Pill,
  QueryView,
  Screen,
  Section,
  TabHeader,
} from '../../../components/ui';
import { useProgress } from '../../../hooks/useProgress';
import { formatCount } from '../../../lib/text';

function ProgressSections({ progress }) {
  return (
    <>
      <StreakPanel streak={progress.streak} />
      <Section title="Recall">
        <RecallPanel {...progress} />
      </Section>
      <Section title="Activity">
        <ActivityPanel weeks={progress.weeks} />
      </Section>
      <Section title="Next 7 days">
        <ForecastPanel forecast={progress.forecast} />
      </Section>
      {progress.lapsedCards.length > 0 && (
        <Section title="Most often forgotten">
          {progress.lapsedCards.map((card) => (
            <CardRow
              key={card.id}
              card={card}
              details={
                <Pill label={`Forgotten ${formatCount(card.lapses, 'time')}`} color="again" />
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}

export default function ProgressScreen() {
  const progressQuery = useProgress();
  return (
    <Screen hasTabBar header={<TabHeader title="Progress" />}>
      <QueryView query={progressQuery} skeletonHeights={[90, 280, 220]}>
        {(progress) =>
          progress ? (
            <ProgressSections progress={progress} />
          ) : (
            <EmptyState
              icon="trending-up"
              title="No reviews yet"
              message="Study a few cards to see your streak, your recall and the week ahead."
            >
              <Button label="Go to your decks" onPress={goHome} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
