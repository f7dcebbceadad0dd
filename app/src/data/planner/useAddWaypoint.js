export const useAddWaypoint = () => () => {};
