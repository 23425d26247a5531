/** What the pixels of two files show. The first has at least as many pixels as the second. */
export const VERDICT = {
  equal: 'equal',
  different: 'different',
  /** Alike, but a document, in which a difference below the noise can matter. */
  document: 'document',
  /** Alike, but neither is shown to be made from the other. */
  alike: 'alike',
  firstIsCopy: 'firstIsCopy',
  secondIsCopy: 'secondIsCopy',
  /** The second has fine detail that the first lacks in spite of its size. */
  firstIsEnlarged: 'firstIsEnlarged',
};
