import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { ButtonRow } from '../../../components/ButtonRow.js';
import { DeleteButton } from '../../../components/DeleteButton.js';
import { HighlightPhoto } from '../../../components/highlight/HighlightPhoto.js';
import { PillButton } from '../../../components/PillButton.js';
import { RoundButton } from '../../../components/RoundButton.js';
import { Sheet } from '../../../components/Sheet.js';
import { deleteHighlight } from '../../../data/highlights/highlightThunks.js';
import { usePhotoFile } from '../../../data/highlights/useHighlights.js';
import { usePlannerLaunch } from '../../../data/planner/usePlannerLaunch.js';

export function HighlightSheet({ highlight, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const planner = usePlannerLaunch();
  const photoFile = usePhotoFile(highlight.photoPath);

  function edit() {
    onClose();
    navigation.navigate('HighlightEditor', { highlightId: highlight.id });
  }

  function planFromHere() {
    onClose();
    planner.planFrom([highlight.lon, highlight.lat]);
  }

  const actions = (
    <ButtonRow>
      <RoundButton icon={Pencil} label={t('highlights.edit')} onPress={edit} />
      <DeleteButton
        name={highlight.title}
        onDelete={() => dispatch(deleteHighlight(highlight)).then(onClose)}
      />
      <PillButton icon={Route} label={t('tours.map.planFromHere')} onPress={planFromHere} />
    </ButtonRow>
  );

  return (
    <Sheet
      eyebrow={t(`highlights.categories.${highlight.category}`)}
      title={highlight.title}
      actions={actions}
      onClose={onClose}
    >
      {highlight.note !== '' && <AppText selectable>{highlight.note}</AppText>}
      {photoFile !== null && <HighlightPhoto photoFile={photoFile} />}
    </Sheet>
  );
}
