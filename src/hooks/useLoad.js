import {useCallback, useEffect, useState} from 'react';

/** Runs the memoized async function `load` on mount, on change and on `retry`. */
export function useLoad(load) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = error =>
      isCurrent && setResult({load, attemptCount, error});
    load().then(() => storeResult(null), storeResult);
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  const retry = useCallback(() => setAttemptCount(count => count + 1), []);
  const isSettled =
    result?.load === load && result.attemptCount === attemptCount;
  return {isLoading: !isSettled, error: isSettled ? result.error : null, retry};
}
