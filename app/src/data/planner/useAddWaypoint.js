import { useDispatch } from 'react-redux';
import { addWaypoint } from './editPlan.js';

/** `addWaypoint({position, name})` extends the plan that is open in the planner. */
export function useAddWaypoint() {
  const dispatch = useDispatch();
  return place => void dispatch(addWaypoint(place));
}
