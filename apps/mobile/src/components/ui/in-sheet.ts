import { createContext } from 'react';

export const InSheetContext = createContext(false);
