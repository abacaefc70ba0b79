import { useEffect, useState } from 'react';

import { useBoundedDeferredValue } from '@polyrow/ui';

/** Starts to render value only after the commit that holds it. */
function useValueOfNextBatch<Value>(value: Value): Value {
  const [committedValue, setCommittedValue] = useState(value);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- one commit starts the next.
  useEffect(() => setCommittedValue(value), [value]);
  return useBoundedDeferredValue(committedValue);
}

/** Defers value. Batches 0, 1 and the rest each get it in a commit of their own, to split the layout. */
export function useBatchedValue<Value>(value: Value, batchIndex: number): Value {
  const firstValue = useBoundedDeferredValue(value);
  const secondValue = useValueOfNextBatch(firstValue);
  const lastValue = useValueOfNextBatch(secondValue);
  return [firstValue, secondValue][batchIndex] ?? lastValue;
}
