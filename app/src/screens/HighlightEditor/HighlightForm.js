import { MAX_HIGHLIGHT_NOTE_CHARS, MAX_HIGHLIGHT_TITLE_CHARS } from '@radblatt/shared/limits.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { Notice } from '../../components/Notice.js';
import { PillButton } from '../../components/PillButton.js';
import { Screen } from '../../components/Screen.js';
import { TextField } from '../../components/TextField.js';
import { spacing } from '../../theme/index.js';
import { CategoryField } from './CategoryField.js';
import { PhotoField } from './PhotoField.js';
import { useHighlightDraft } from './useHighlightDraft.js';

export function HighlightForm({ highlight }) {
  const { t } = useTranslation();
  const { draft, saving, errorKeys, change, save, remove } = useHighlightDraft(highlight);
  const titleInput = useRef(null);

  const isNew = !highlight.id;
  const titleError = errorKeys.title && t(errorKeys.title[0]);

  // The title may have scrolled out of sight, and focusing it brings it back with its error.
  useEffect(() => {
    if (titleError) titleInput.current.focus();
  }, [titleError]);

  const footer = (
    <>
      {saving === 'failed' && <Notice tone="danger" message={t('common.saveFailed')} />}
      <ButtonRow>
        {!isNew && <DeleteButton name={highlight.title} onDelete={remove} />}
        <PillButton label={t('common.save')} isBusy={saving === 'running'} onPress={save} />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={t(isNew ? 'highlights.new' : 'highlights.edit')}
      hasBack
      isScrolling
      footer={footer}
    >
      <View style={styles.fields}>
        <TextField
          ref={titleInput}
          label={t('highlights.fields.title')}
          initialValue={highlight.title}
          maxLength={MAX_HIGHLIGHT_TITLE_CHARS}
          error={titleError}
          autoFocus={isNew}
          onChangeText={title => change({ title })}
        />
        <CategoryField category={draft.category} onChange={category => change({ category })} />
        <TextField
          label={t('highlights.fields.note')}
          placeholder={t('highlights.fields.optional')}
          initialValue={highlight.note}
          maxLength={MAX_HIGHLIGHT_NOTE_CHARS}
          error={errorKeys.note && t(errorKeys.note[0])}
          multiline
          onChangeText={note => change({ note })}
        />
        <PhotoField photoFile={draft.photoFile} onChange={photoFile => change({ photoFile })} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
