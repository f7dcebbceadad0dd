import { useServices } from '../ServicesContext.js';
import { useToast } from '../toasts/useToast.js';

/** Returns a function that opens the system's file chooser, and calls `onChosen` unless it is cancelled. */
export function useChooseFile(onChosen) {
  const { pickers } = useServices().device;
  const toast = useToast();

  return () =>
    pickers.pickFile().then(
      file => file && onChosen(file),
      () => toast('tours.import.chooserFailed', { tone: 'danger' }),
    );
}
