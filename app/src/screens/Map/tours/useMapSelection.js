import { useMemo, useState } from 'react';

/**
 * What the rider has picked on the map: a `tap` that may lie on tours, a long-pressed `spot`, or a
 * `highlight`. At most one of them is set.
 */
export function useMapSelection() {
  const [selection, setSelection] = useState({});
  const actions = useMemo(
    () => ({
      selectTap: tap => setSelection({ tap }),
      selectSpot: spot => setSelection({ spot }),
      selectHighlight: highlight => setSelection({ highlight }),
      clear: () => setSelection({}),
    }),
    [],
  );
  return { ...selection, ...actions };
}
