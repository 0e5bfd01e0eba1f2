import {createContext, useContext} from 'react';

export const ServerUrlContext = createContext('');

/** What photo paths and shared links start with. */
export const useServerUrl = () => useContext(ServerUrlContext);
