import { countCardsDoneToday, getStudyPlan } from './studyPlan';
import { listDecks } from '../cards/decks';

export async function readHomeOverview(store) {
  return {
    decks: await listDecks(store),
    plan: await getStudyPlan(store),
    doneCount: await countCardsDoneToday(store),
  };
}
