import {createContext, useCallback, useContext, useState} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog} from './ConfirmDialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({children}) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(dialogProps => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({dialogProps, resolve}));
  }, []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog {...request.dialogProps} onAnswer={handleAnswer} />
      )}
    </ConfirmContext>
  );
}

/** Returns `confirm(dialogProps)`, which resolves to the user's answer. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
