/** Replaces the record that has record.id, or appends record. */
export function upsertRecord<Entry extends { id: string }>(
  records: readonly Entry[],
  record: Entry,
): Entry[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}
