// STARTER
export const plannerReducers = {};

export const startPlanner = () => async () => {};
