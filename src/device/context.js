import {createContext, useContext, useEffect, useState} from 'react';

export const DeviceContext = createContext(null);

/** The phone or browser that the entry point handed to App. */
export const useDevice = () => useContext(DeviceContext);

export function useOnline() {
  const {network} = useDevice();
  const [online, setOnline] = useState(true);
  useEffect(() => network.subscribe(setOnline), [network]);
  return online;
}
