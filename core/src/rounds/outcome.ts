const MIN_VOTER_COUNT = 2;

export interface Voter {
  /** Maps a title id to true for yes and false for no. */
  votes: Record<string, boolean>;
}

/** Returns the first title in `stack` with a yes from every voter. One voter alone cannot win. */
export function findWinnerId(stack: string[], voters: Voter[]): string | undefined {
  if (voters.length < MIN_VOTER_COUNT) {
    return undefined;
  }
  return stack.find(titleId => voters.every(({votes}) => votes[titleId] === true));
}

/** True when every title in `stack` has a no, so that no further vote can produce a winner. */
export function isStackExhausted(stack: string[], voters: Voter[]): boolean {
  return stack.every(titleId => voters.some(({votes}) => votes[titleId] === false));
}
