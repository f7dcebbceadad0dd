import { useServices } from '../ServicesContext.js';

export const useOpenMapTemplate = () => useServices().api.urlOf('/tiles/{z}/{x}/{y}.png');
