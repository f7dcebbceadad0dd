import { MAX_TOUR_NAME_CHARS } from '@radblatt/shared/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tourNameSchema } from '../../data/tours/tourName.js';
import { PillButton } from '../PillButton.js';
import { Sheet } from '../Sheet.js';
import { TextField } from '../TextField.js';

/**
 * Asks for a tour's name. If `onSave` rejects, it says so and stays open. A name that was typed
 * and not saved is there again the next time. The children are further actions.
 */
export function TourNameSheet({
  isOpen,
  initialName = '',
  saveLabel,
  onSave,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState(null);
  const [errorKey, setErrorKey] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const name = typedName ?? initialName;

  function handleChange(text) {
    setTypedName(text);
    setErrorKey(null);
  }

  async function handleSave() {
    if (isSaving) return;
    const checked = tourNameSchema.safeParse(name);
    if (!checked.success) {
      setErrorKey(checked.error.issues[0].message);
      return;
    }
    setIsSaving(true);
    try {
      await onSave(checked.data);
      handleChange(null);
    } catch {
      setErrorKey('common.saveFailed');
    }
    setIsSaving(false);
  }

  if (!isOpen) return null;

  return (
    <Sheet
      {...sheetProps}
      actions={
        <>
          <PillButton
            label={saveLabel ?? t('common.save')}
            isBusy={isSaving}
            onPress={handleSave}
          />
          {children}
        </>
      }
    >
      <TextField
        label={t('tours.name.label')}
        initialValue={name}
        maxLength={MAX_TOUR_NAME_CHARS}
        error={errorKey && t(errorKey)}
        autoFocus={name === ''}
        selectTextOnFocus
        onChangeText={handleChange}
        onSubmitEditing={handleSave}
      />
    </Sheet>
  );
}
