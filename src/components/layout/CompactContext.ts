import { createContext } from 'react';

/** True inside a pane that is narrower than any phone. Rows and cards then trim their chrome. */
export const CompactContext = createContext(false);
