type Task<Result> = (index: number) => Promise<Result>;

export async function runInSequence<Result>(count: number, task: Task<Result>): Promise<Result[]> {
  const results = [];
  for (let index = 0; index < count; index += 1) results.push(await task(index));
  return results;
}

export function runConcurrently<Result>(count: number, task: Task<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}

/** Returns how often each value occurs. */
export function countValues(values: (string | number)[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

export function countStatuses(responses: { status: number }[]): Record<string, number> {
  return countValues(responses.map((response) => response.status));
}
