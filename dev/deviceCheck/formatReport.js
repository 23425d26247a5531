export function formatSummary(results) {
  const failedCount = results.filter(({ hasPassed }) => !hasPassed).length;
  const seconds = results.reduce((total, { durationMs }) => total + durationMs, 0) / 1000;
  return `${results.length - failedCount} passed, ${failedCount} failed, ${seconds.toFixed(1)} s`;
}

/** Returns the text that is shared. `platformName` is the system and its version. */
export function formatReport(results, platformName) {
  const lines = results.map(({ group, name, hasPassed, detail, durationMs }) => {
    const line = `${hasPassed ? 'PASS' : 'FAIL'} ${String(durationMs).padStart(6)} ms  ${group}: ${name}`;
    return detail ? `${line}\n${' '.repeat(16)}${detail}` : line;
  });
  return [
    `Proofsheet device check on ${platformName}`,
    formatSummary(results),
    '',
    ...lines,
    '',
  ].join('\n');
}
