/** Chooses a file, `{name, text}`, for import, and ends on its preview or its refusal. */
export async function chooseGpx(phone, { name, text }) {
  await phone.openTab('Tours');
  await phone.controls.pickers.willPickFile({ name, bytes: text });
  await phone.button('Import GPX').click();
}

/** Imports a file the way a rider does, and ends on the tour's detail. */
export async function importGpx(phone, file) {
  await chooseGpx(phone, file);
  await phone.button('Save tour').click();
  await phone.button('Export GPX').waitFor();
}
