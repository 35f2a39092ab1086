import {createContext, useContext, useEffect, useId, useState} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from './ConfirmDialog';

const SetRequestContext = createContext(null);

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <SetRequestContext value={setRequest}>
      {children}
      {request && (
        <ConfirmDialog {...request.dialogProps} onAnswer={handleAnswer} />
      )}
    </SetRequestContext>
  );
}

/**
 * Returns `confirm(dialogProps)`, which resolves to the user's answer. The dialog
 * closes unanswered if the caller unmounts, as it does when the session ends.
 */
export function useConfirm() {
  const setRequest = useContext(SetRequestContext);
  const callerId = useId();

  useEffect(
    () => () =>
      setRequest(request => (request?.callerId === callerId ? null : request)),
    [setRequest, callerId],
  );

  return function confirm(dialogProps) {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({callerId, dialogProps, resolve}));
  };
}
