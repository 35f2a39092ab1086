import {observer} from 'mobx-react-lite';
import {createContext, useContext} from 'react';

const StoresContext = createContext(null);
const ServicesContext = createContext(null);

export const StoreProvider = observer(function StoreProvider({
  rootStore,
  children,
}) {
  return (
    <ServicesContext value={rootStore.services}>
      <StoresContext value={rootStore.stores}>{children}</StoresContext>
    </ServicesContext>
  );
});

export function useStores() {
  return useContext(StoresContext);
}

export function useServices() {
  return useContext(ServicesContext);
}
