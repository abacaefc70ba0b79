import { useEffect, useState } from 'react';

import { useBoundedDeferredValue } from '@polyrow/ui';

/** Defers value. The second batch gets it in a commit of its own, so that no layout covers both. */
export function useBatchedValue<Value>(value: Value, isInFirstBatch: boolean): Value {
  const firstBatchValue = useBoundedDeferredValue(value);
  const [committedValue, setCommittedValue] = useState(firstBatchValue);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the first commit starts the second.
  useEffect(() => setCommittedValue(firstBatchValue), [firstBatchValue]);
  const secondBatchValue = useBoundedDeferredValue(committedValue);
  return isInFirstBatch ? firstBatchValue : secondBatchValue;
}
