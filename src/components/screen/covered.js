import {createContext, useContext} from 'react';

export const CoveredContext = createContext(false);

/** True in a screen that waits behind Welcome for its owner to sign in again. */
export const useIsCovered = () => useContext(CoveredContext);
