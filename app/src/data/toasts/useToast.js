import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from './toastSlice.js';

/** `toast(textKey, {values, tone})`, where the tone is info, success or danger. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (textKey, options) => dispatch(toastShown({ textKey, ...options })),
    [dispatch],
  );
}
