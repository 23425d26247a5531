const toHashPair = ({ first, second }) => [first.hash, second.hash];

/**
 * The pixel verdicts of one assessment. Each pair of contents is decoded once, by
 * `computeVerdict(pair)`, and its verdict is stored at once, so a cancelled search loses none.
 * A null verdict is not stored. A pair is a result of orderPair.
 */
export function createVerdictCache({ repository, computeVerdict }) {
  const verdictsByKey = new Map();
  let hasNewVerdicts = false;

  async function loadVerdicts(pairs) {
    const hashPairs = pairs.map(toHashPair);
    (await repository.getVerdicts(hashPairs)).forEach((verdict, index) => {
      if (verdict !== null) {
        verdictsByKey.set(hashPairs[index].join(), verdict);
      }
    });
  }

  async function addVerdict(pair) {
    const verdict = await computeVerdict(pair);
    if (verdict !== null) {
      await repository.saveVerdict(toHashPair(pair), verdict);
      hasNewVerdicts = true;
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

  /** This scans the table, so it runs only when the table has grown. */
  async function deleteUnusedVerdicts() {
    if (hasNewVerdicts) {
      await repository.deleteUnusedVerdicts();
    }
  }

  return { loadVerdicts, getVerdict, deleteUnusedVerdicts };
}
