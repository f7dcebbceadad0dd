import { useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { z } from 'zod';
import { highlightFieldsSchema } from '../../data/highlights/highlightFields.js';
import { deleteHighlight, saveHighlight } from '../../data/highlights/highlightThunks.js';
import { usePhotoFile } from '../../data/highlights/useHighlights.js';
import { useLeaveGuard } from './useLeaveGuard.js';

/** The editor's fields and what it does with them. `errorKeys` holds text keys, by field. */
export function useHighlightDraft(highlight) {
  const dispatch = useDispatch();
  const { id, lon, lat, title, note, category, photoPath } = highlight;
  const stored = { title, note, category, photoFile: usePhotoFile(photoPath) };
  const [draft, setDraft] = useState(stored);
  const [saving, setSaving] = useState('untried');
  const leave = useLeaveGuard(!shallowEqual(draft, stored));

  const { error } = highlightFieldsSchema.safeParse(draft);

  function save() {
    setSaving(error ? 'refused' : 'running');
    if (!error)
      dispatch(saveHighlight({ id, lon, lat, ...draft })).then(leave, () => setSaving('failed'));
  }

  return {
    draft,
    saving,
    errorKeys: error && saving !== 'untried' ? z.flattenError(error).fieldErrors : {},
    change: fields => setDraft(before => ({ ...before, ...fields })),
    save,
    remove: () => dispatch(deleteHighlight(highlight)).then(leave),
  };
}
