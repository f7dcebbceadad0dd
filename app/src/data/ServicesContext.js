import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The same services that thunks get: `{device, api, database, i18n}`. */
export const useServices = () => useContext(ServicesContext);
