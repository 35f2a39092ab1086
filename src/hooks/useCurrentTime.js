import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useServices} from './useStores';

/** The time at which the screen was last focused or returned to the foreground. */
export function useCurrentTime() {
  const {appState} = useServices();
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(new Date());
      updateTime();
      return appState.subscribe(updateTime);
    }, [appState]),
  );

  return now;
}
