const PAGE_SIZE = 400;

/**
 * Calls `addWrite(batch, reference)` for every document of `query`, and commits one batch per page.
 * The write must make its document stop matching. No cursor is then needed, and a rerun resumes.
 */
export async function drainQuery(query, addWrite) {
  for (;;) {
    const page = await query.select().limit(PAGE_SIZE).get();
    if (page.empty) return;
    const batch = query.firestore.batch();
    page.docs.forEach(({ ref }) => addWrite(batch, ref));
    await batch.commit();
  }
}
