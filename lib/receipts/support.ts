/** How many times the second candidate's support the first one needs. */
const MIN_SUPPORT_RATIO = 1.2;

/** The first of `candidates`, sorted by support, unless it is below `minSupport` or contested. */
export function findBestSupported<Candidate extends { support: number }>(
  [first, second]: readonly Candidate[],
  minSupport: number,
): Candidate | undefined {
  const requiredSupport = Math.max(minSupport, (second?.support ?? 0) * MIN_SUPPORT_RATIO);
  return first && first.support >= requiredSupport ? first : undefined;
}
