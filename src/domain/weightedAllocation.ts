export function sumWeights(weights: bigint[]): bigint {
  return weights.reduce((sum, weight) => sum + weight, 0n);
}

/**
 * Divides the integer `total` in proportion to `weights`, whose sum must be positive, by the
 * largest remainder method. A tie goes to the lower index.
 */
export function allocateByWeight(total: number, weights: bigint[]): number[] {
  const weightSum = sumWeights(weights);
  const parts = weights.map((weight, index) => ({
    index,
    quotient: Number((BigInt(total) * weight) / weightSum),
    remainder: (BigInt(total) * weight) % weightSum,
  }));
  const unallocatedCount = parts.reduce((count, part) => count - part.quotient, total);
  const roundedUpParts = [...parts]
    .sort(
      (first, second) => Number(second.remainder - first.remainder) || first.index - second.index,
    )
    .slice(0, unallocatedCount);
  return parts.map(part => part.quotient + (roundedUpParts.includes(part) ? 1 : 0));
}
