import {createContext} from 'react';

/** Gives useReader's result to the rows that need it; verses do not read it. */
export const ReaderContext = createContext(null);
