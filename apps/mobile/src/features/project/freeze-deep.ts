/** For JSON data, on which it is four times faster on Hermes than Immer's deep freeze. */
export function freezeDeep<Value>(value: Value): Value {
  if (typeof value !== 'object' || value === null || Object.isFrozen(value)) return value;
  if (Array.isArray(value)) value.forEach(freezeDeep);
  else for (const key in value) freezeDeep(value[key]);
  return Object.freeze(value);
}
