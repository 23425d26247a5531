/** Why a pair has no verdict: it is to be compared later, or a file is unreadable or has changed. */
export const NO_VERDICT = { queued: 'queued', unreadable: 'unreadable' };

const toHashPair = ({ first, second }) => [first.hash, second.hash];

/**
 * The pixel verdicts of one assessment. Each pair of contents is decoded once, by
 * `computeVerdict(pair)`, and its verdict is stored at once, so a cancelled search loses none.
 * A NO_VERDICT is not stored. A pair is a result of orderPair.
 */
export function createVerdictCache({ repository, computeVerdict }) {
  const verdictsByKey = new Map();

  async function loadVerdicts(pairs) {
    if (pairs.length === 0) {
      return;
    }
    const hashPairs = pairs.map(toHashPair);
    (await repository.getVerdicts(hashPairs)).forEach((verdict, index) => {
      if (verdict !== null) {
        verdictsByKey.set(hashPairs[index].join(), verdict);
      }
    });
  }

  async function addVerdict(pair) {
    const verdict = await computeVerdict(pair);
    if (!Object.values(NO_VERDICT).includes(verdict)) {
      await repository.saveVerdict(toHashPair(pair), verdict);
    }
    return verdict;
  }

  async function getVerdict(pair) {
    const key = toHashPair(pair).join();
    if (!verdictsByKey.has(key)) {
      verdictsByKey.set(key, addVerdict(pair));
    }
    return verdictsByKey.get(key);
  }

  return { loadVerdicts, getVerdict };
}
