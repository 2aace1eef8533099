import { once } from 'es-toolkit';

// The dictionaries are large, so they load on first use.
const loadEstimator = once(async () => {
  const [{ ZxcvbnFactory }, { adjacencyGraphs, dictionary }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new ZxcvbnFactory({ graphs: adjacencyGraphs, dictionary, maxLength: 64 });
});

/** Returns a score from 1 (weak) to 4 (strong). */
export async function estimatePasswordStrength(password) {
  const estimator = await loadEstimator();
  return Math.max(1, estimator.check(password, ['hushcards']).score);
}
