/** Runs `work` with an empty folder, which is gone afterwards whatever happens. */
export async function withWorkDir(files, name, work) {
  const dir = `${files.cacheDir}/${name}`;
  await files.remove(dir);
  await files.makeDir(dir);
  try {
    return await work(dir);
  } finally {
    await files.remove(dir);
  }
}
