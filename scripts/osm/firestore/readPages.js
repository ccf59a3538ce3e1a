const PAGE_SIZE = 200;

/** Yields the snapshots of `query`, one page at a time. The caller may change or delete them. */
export async function* readPages(query) {
  let { docs } = await query.limit(PAGE_SIZE).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE_SIZE).get());
  }
}
