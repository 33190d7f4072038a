// Finds the stored record that a backup's record is identical to. Ids and timestamps are ignored,
// and so is a name suffix from an earlier restore, so a repeated restore adds nothing.
import * as v from 'valibot';

import { customMaterialSchema, recipeSchema } from '../schemas';
import { truncateToCodePoints } from '../text';

export interface NamedRecord {
  id: string;
  name: string;
}

export const RESTORED_LABEL = 'restored';
const RESTORED_SUFFIX = new RegExp(` \\(${RESTORED_LABEL}( \\d+)?\\)$`);
const IDENTITY_PROPERTIES = ['id', 'materialId', 'createdAt', 'updatedAt'];
const recordSchema = v.union([recipeSchema, customMaterialSchema]);

function getContentKey(record: NamedRecord): string {
  // Parsing puts the properties in the order of the schema.
  const content = { ...v.parse(recordSchema, record), name: undefined };
  return JSON.stringify(content, (property, value: unknown) =>
    IDENTITY_PROPERTIES.includes(property) ? undefined : value,
  );
}

function isSameName(storedName: string, backupName: string, maxNameLength: number): boolean {
  if (storedName === backupName) return true;
  const suffix = RESTORED_SUFFIX.exec(storedName)?.[0];
  return (
    suffix !== undefined &&
    storedName === truncateToCodePoints(backupName, maxNameLength - suffix.length) + suffix
  );
}

/** Among several matches, the returned function prefers the one with the same id. */
export function createRecordMatcher(
  storedRecords: readonly NamedRecord[],
  maxNameLength: number,
): (record: NamedRecord) => NamedRecord | undefined {
  const recordsByContent = new Map<string, NamedRecord[]>();
  for (const record of storedRecords) {
    const contentKey = getContentKey(record);
    recordsByContent.set(contentKey, [...(recordsByContent.get(contentKey) ?? []), record]);
  }
  return function findMatch(record) {
    const matches = recordsByContent
      .get(getContentKey(record))
      ?.filter(({ name }) => isSameName(name, record.name, maxNameLength));
    return matches?.find(({ id }) => id === record.id) ?? matches?.[0];
  };
}
