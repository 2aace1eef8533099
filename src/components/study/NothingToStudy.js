import { router } from 'expo-router';

import { useStudyPlan } from '../../hooks/useDecks';
import { useRuntime } from '../../hooks/useRuntime';
import { Button, EmptyState, goBack, QueryView } from '../ui';
import { describeNextStudy } from './nextStudy';

export function NothingToStudy({ deckId }) {
  const planQuery = useStudyPlan(deckId);
  const now = useRuntime().clock.now();
  const isLimitReached = planQuery.data?.deferredNewCount > 0;
  return (
    <QueryView query={planQuery}>
      {(plan) => (
        <EmptyState
          icon={isLimitReached ? 'moon' : 'check'}
          title={isLimitReached ? "That's all the new cards for today" : 'Nothing due'}
          message={`${describeNextStudy(plan, now)}.`}
        >
          <Button label="Done" onPress={goBack} />
          {isLimitReached && (
            <Button
              label="Change the daily limit"
              variant="link"
              onPress={() => router.dismissTo('/settings')}
            />
          )}
        </EmptyState>
      )}
    </QueryView>
  );
}
