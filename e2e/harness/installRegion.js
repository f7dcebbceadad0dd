/** Opens the store with its list narrowed to one region, as rows out of view are not rendered. */
export async function findInStore(phone, name) {
  await phone.openTab('Store');
  await phone.field('Find a region').fill(name);
}

/** Gets and downloads a free region, and stays in the store. */
export async function downloadFreeRegion(phone, name) {
  await findInStore(phone, name);
  await phone.button(`Get ${name}`).click();
  await phone.button(`Download ${name}`).click();
  await phone.button(`Show ${name} on the map`).waitFor();
}

/** Puts a free region on the phone the way a rider does, and shows it on the map. */
export async function installRegion(phone, name) {
  await downloadFreeRegion(phone, name);
  await phone.button(`Show ${name} on the map`).click();
}
