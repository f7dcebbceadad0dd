import { useState } from 'react';
import { useIsWide } from '../../components/useIsWide.js';

/** Whether an ink panel is folded to one row, until the rider decides. A side column never is. */
export function usePanelFolding({ isCollapsedByDefault = false } = {}) {
  const isWide = useIsWide();
  const [choice, setChoice] = useState(null);
  const isCollapsed = !isWide && (choice ?? isCollapsedByDefault);
  return { canFold: !isWide, isCollapsed, toggle: () => setChoice(!isCollapsed) };
}
