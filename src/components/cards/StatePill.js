import { Pill } from '../ui';

const STATES = {
  new: { label: 'New', color: 'accentText' },
  learning: { label: 'Learning', color: 'hard' },
  review: { label: 'Review', color: 'good' },
  relearning: { label: 'Relearning', color: 'again' },
};

export function StatePill({ state }) {
  return <Pill {...STATES[state]} />;
}
