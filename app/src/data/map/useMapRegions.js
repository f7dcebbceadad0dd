const NONE = [];
export const useUsableRegions = () => NONE;
