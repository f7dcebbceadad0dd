import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState.js';
import { ErrorState } from '../components/ErrorState.js';
import { LoadingState } from '../components/LoadingState.js';
import { Screen } from '../components/Screen.js';
import { useHighlight } from '../data/highlights/useHighlights.js';
import { HighlightForm } from './HighlightEditor/HighlightForm.js';

const BLANK = { title: '', note: '', category: 'view', photoPath: null };

function StoredHighlight({ highlightId }) {
  const { t } = useTranslation();
  const { status, value: highlight, reload } = useHighlight(highlightId);

  if (highlight) return <HighlightForm highlight={highlight} />;

  return (
    <Screen title={t('highlights.edit')} hasBack>
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ErrorState onRetry={reload} />}
      {status === 'ready' && <EmptyState icon={MapPinOff} title={t('highlights.missing')} />}
    </Screen>
  );
}

/** Edits the highlight with `highlightId`, or makes a new one at `position`. */
export function HighlightEditorScreen({ route }) {
  const { highlightId, position } = route.params;
  if (highlightId) return <StoredHighlight highlightId={highlightId} />;
  return <HighlightForm highlight={{ ...BLANK, lon: position[0], lat: position[1] }} />;
}
