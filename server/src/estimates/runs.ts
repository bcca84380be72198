/** Packs numbers as the first and last of each rising run: 1, 2, 3, 9, 5 is 1, 3, 9, 9, 5, 5. */
export function toRuns(numbers: number[]) {
  const runs: number[] = [];
  for (const number of numbers) {
    if (runs.at(-1) === number - 1) runs[runs.length - 1] = number;
    else runs.push(number, number);
  }
  return runs;
}

export function fromRuns(runs: number[]) {
  const numbers: number[] = [];
  for (let at = 0; at < runs.length; at += 2) {
    for (let number = runs[at]!; number <= runs[at + 1]!; number++) numbers.push(number);
  }
  return numbers;
}
