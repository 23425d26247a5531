/**
 * The least scores of a strong and of a good match. The cosines between a text and images lie in a
 * narrow band that depends on the model, so they are measured against the best one.
 */
function getMinimumScores({ type }, { method, scores }) {
  switch (method) {
    case 'hue':
      return [0.2, 0.1];
    case 'colors':
      return [0.9, 0.8];
    case 'ai':
      return type === 'text' ? [0.9 * scores[0], 0.75 * scores[0]] : [0.85, 0.7];
    default:
      return null;
  }
}

/** Divides a result that is ranked by score into the sections strong, good and weak. */
export function splitByStrength(query, result) {
  const minimumScores = getMinimumScores(query, result);
  if (minimumScores === null) {
    return [];
  }
  const [strongScore, goodScore] = minimumScores;
  const strengths = result.scores.map((score) => {
    if (score >= strongScore) {
      return 'strong';
    }
    return score >= goodScore ? 'good' : 'weak';
  });
  return ['strong', 'good', 'weak']
    .map((key) => ({ key, count: strengths.filter((strength) => strength === key).length }))
    .filter(({ count }) => count > 0);
}
