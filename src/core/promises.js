/** As Promise.all, but it rejects only when all have settled, with the first reason in order. */
export async function awaitAll(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
