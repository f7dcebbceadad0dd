import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * `await confirm({title, message, confirmLabel, cancelLabel, isDestructive})` asks in a sheet, and
 * is true if the rider agrees.
 */
export const useConfirm = () => useContext(ConfirmContext);
