import assert from 'node:assert/strict';

/**
 * A reference model of one trip that shares no code with the protocol: each operation that the
 * server reports as applied overwrites its fields, once. It throws when a guarantee is broken.
 */
export function createSyncOracle() {
  // By `deviceIndex:sequenceNumber`: { operation, seenVersion, outcome, isResolved }.
  const entries = new Map();
  const rows = new Map();
  const writes = [];

  function getEntry(deviceIndex, { sequenceNumber }) {
    return entries.get(`${deviceIndex}:${sequenceNumber}`);
  }

  /** `seenVersion` is the version of the row that the traveler was looking at. */
  function recordOperation(deviceIndex, operation, seenVersion) {
    assert.equal(getEntry(deviceIndex, operation), undefined, 'sequenceNumber was reused');
    entries.set(`${deviceIndex}:${operation.sequenceNumber}`, {
      deviceIndex,
      operation,
      seenVersion,
    });
  }

  function getSeenVersion(deviceIndex, operation) {
    return getEntry(deviceIndex, operation).seenVersion;
  }

  function recordResolution(deviceIndex, operation) {
    getEntry(deviceIndex, operation).isResolved = true;
  }

  function hasUnseenWrite({ deviceIndex, operation, seenVersion }) {
    return writes
      .slice(seenVersion)
      .some(
        (write) =>
          write.operation.entityId === operation.entityId && write.deviceIndex !== deviceIndex,
      );
  }

  function applyEntry(entry) {
    const { entityId, op, body, sequenceNumber } = entry.operation;
    const row = rows.get(entityId);
    if (op === 'delete' && (!row || row.isDeleted)) return;
    assert.ok(op !== 'delete' || !hasUnseenWrite(entry), 'a delete removed an unseen edit');
    assert.ok(!row?.isDeleted || body.deletedAt === null, 'an edit restored a deleted stop');
    const previous = writes.findLast(({ deviceIndex }) => deviceIndex === entry.deviceIndex);
    assert.ok(!(previous?.operation.sequenceNumber > sequenceNumber), 'operations were reordered');
    const { deletedAt, ...fields } = body;
    rows.set(entityId, { fields: { ...row?.fields, ...fields }, isDeleted: op === 'delete' });
    writes.push(entry);
  }

  function recordOutcome(deviceIndex, outcome) {
    const entry = getEntry(deviceIndex, outcome);
    if (entry.outcome) {
      assert.deepEqual(outcome, entry.outcome, 'a replay had another outcome');
      return;
    }
    entry.outcome = outcome;
    if (!outcome.conflictReason) applyEntry(entry);
    if (outcome.conflictReason === 'edited-elsewhere') {
      assert.ok(hasUnseenWrite(entry), 'a device conflicted with itself');
    }
  }

  /** Checks the server's `{ trip, stops }` against the model. */
  function assertServerState({ trip, stops }) {
    assert.equal(trip.version, writes.length, 'version must equal the number of writes');
    assert.equal(stops.size + 1, rows.size);
    assert.equal(trip.stopCount, [...rows.values()].filter((row) => !row.isDeleted).length - 1);
    for (const [id, { fields, isDeleted }] of rows) {
      const stored = stops.get(id) ?? trip;
      assert.deepEqual({ ...stored, ...fields }, { ...stored });
      assert.equal(Boolean(stored.deletedAt), isDeleted);
    }
  }

  function isSupersededDelete({ deviceIndex, operation }) {
    const isLaterDecision = (later) =>
      later.deviceIndex === deviceIndex &&
      later.operation.entityId === operation.entityId &&
      later.operation.sequenceNumber > operation.sequenceNumber &&
      (later.operation.op === 'delete' || later.operation.body.deletedAt === null);
    return operation.op === 'delete' && [...entries.values()].some(isLaterDecision);
  }

  /** Checks that each operation was either applied or decided on by the traveler, never both. */
  function assertNothingLost() {
    for (const entry of entries.values()) {
      const isApplied = entry.outcome?.conflictReason === null;
      const description = JSON.stringify(entry);
      assert.ok(isApplied || entry.isResolved || isSupersededDelete(entry), `lost ${description}`);
      assert.ok(!(isApplied && entry.isResolved), `applied after its resolution ${description}`);
    }
  }

  return {
    getSeenVersion,
    recordOperation,
    recordResolution,
    recordOutcome,
    assertServerState,
    assertNothingLost,
  };
}
