export interface IndexField {
  fieldPath: string;
  order?: 'ASCENDING' | 'DESCENDING';
  arrayConfig?: 'CONTAINS';
}

export interface Index {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: IndexField[];
}

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes?: (Omit<IndexField, 'fieldPath'> & Partial<Pick<Index, 'queryScope'>>)[];
}

/** The content of `firestore.indexes.json`. */
export interface IndexDeclarations {
  indexes?: Index[];
  fieldOverrides?: FieldOverride[];
}

/** A query with equality filters only, which Firestore serves by merging single-field indexes. */
export interface EqualityQuery {
  collectionGroup: string;
  fieldPaths: string[];
}

/**
 * Returns the elements of `usedIndexes` that `declarations` does not provide. The emulator reports
 * `a == 1 && b == 2` and `a == 1 order by b` alike, so the caller lists queries of the first kind.
 */
export function findMissingIndexes(
  usedIndexes: Index[],
  declarations: IndexDeclarations,
  equalityQueries: EqualityQuery[],
): Index[] {
  return usedIndexes.map(removeDocumentIdField).filter((usedIndex) => {
    const isEqualityOnly = equalityQueries.some(
      ({ collectionGroup, fieldPaths }) =>
        collectionGroup === usedIndex.collectionGroup &&
        hasSamePaths(usedIndex.fields, fieldPaths) &&
        usedIndex.fields.every((field) => field.order !== 'DESCENDING'),
    );
    const isServedBySingleFields =
      (isEqualityOnly || usedIndex.fields.length === 1) &&
      usedIndex.fields.every((field) => hasSingleFieldIndex(declarations, usedIndex, field));
    const isServedByComposite = declarations.indexes?.some((index) =>
      canServeIndex(removeDocumentIdField(index), usedIndex, isEqualityOnly),
    );
    return !isServedBySingleFields && !isServedByComposite;
  });
}

function removeDocumentIdField(index: Index): Index {
  return { ...index, fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__') };
}

function hasSamePaths(fields: IndexField[], fieldPaths: string[]): boolean {
  return (
    fields.length === fieldPaths.length &&
    fields.every(({ fieldPath }) => fieldPaths.includes(fieldPath))
  );
}

/** A field without an override has every single-field index, in collection scope only. */
function hasSingleFieldIndex(
  { fieldOverrides = [] }: IndexDeclarations,
  { collectionGroup, queryScope }: Index,
  field: IndexField,
): boolean {
  const override = fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup && candidate.fieldPath === field.fieldPath,
  );
  if (!override?.indexes) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) => (index.queryScope ?? 'COLLECTION') === queryScope && index.order === field.order,
  );
}

/** Equality fields come first and can be in any order. The last field is the sort or range field. */
function canServeIndex(declared: Index, used: Index, isEqualityOnly: boolean): boolean {
  const hasSameFields =
    declared.fields.length === used.fields.length &&
    used.fields.every((field) =>
      declared.fields.some(
        ({ fieldPath, order }) => fieldPath === field.fieldPath && order === field.order,
      ),
    );
  return (
    declared.collectionGroup === used.collectionGroup &&
    declared.queryScope === used.queryScope &&
    hasSameFields &&
    (isEqualityOnly || declared.fields.at(-1)?.fieldPath === used.fields.at(-1)?.fieldPath)
  );
}
