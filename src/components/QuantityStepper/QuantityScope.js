import {createContext, useContext, useEffect, useState} from 'react';

const SetUnfinishedCountContext = createContext(null);
const HasUnfinishedContext = createContext(false);

/** Lets a button wait for the text in the QuantitySteppers among `children`. */
export function QuantityScope({children}) {
  const [unfinishedCount, setUnfinishedCount] = useState(0);

  return (
    <SetUnfinishedCountContext value={setUnfinishedCount}>
      <HasUnfinishedContext value={unfinishedCount > 0}>
        {children}
      </HasUnfinishedContext>
    </SetUnfinishedCountContext>
  );
}

/** True while a stepper in the scope shows text that is not its quantity. */
export function useHasUnfinishedQuantity() {
  return useContext(HasUnfinishedContext);
}

export function useReportUnfinishedQuantity(isUnfinished) {
  const setUnfinishedCount = useContext(SetUnfinishedCountContext);

  useEffect(() => {
    if (!isUnfinished || !setUnfinishedCount) {
      return undefined;
    }
    setUnfinishedCount(count => count + 1);
    return () => setUnfinishedCount(count => count - 1);
  }, [isUnfinished, setUnfinishedCount]);
}
