import { castDraft, current, isDraft } from 'immer';

/** Searching a draft creates a proxy for every item visited; searching its snapshot creates none. */
export function getSnapshot<Value>(value: Value): Value {
  return isDraft(value) ? current(castDraft(value)) : value;
}
