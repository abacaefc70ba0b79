/** For toEqual: each number within half a unit of its last digit. */
export function matchNumbers(values: number[], digitCount = 3) {
  return values.map((value) => expect.closeTo(value, digitCount));
}
