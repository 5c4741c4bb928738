/** For housekeeping that is tried again later and whose failure loses no record. */
export async function bestEffort(work: () => unknown): Promise<void> {
  try {
    await work();
  } catch {
    // The next launch or save does the same work again.
  }
}
