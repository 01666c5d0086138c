import { findMissingIndexes } from './findMissingIndexes';

function createIndex(queryScope, ...fieldPaths) {
  const fields = fieldPaths.map((fieldPath) => ({
    fieldPath: fieldPath.replace('-', ''),
    order: fieldPath.startsWith('-') ? 'DESCENDING' : 'ASCENDING',
  }));
  return { collectionGroup: 'entries', queryScope, fields };
}

function createGroupOverride(fieldPath) {
  const indexes = [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }];
  return { collectionGroup: 'entries', fieldPath, indexes };
}

const equalityQueries = [{ collectionGroup: 'entries', fieldPaths: ['userId', 'state'] }];

describe('a sorted query', () => {
  const usedIndex = createIndex('COLLECTION', 'kind', 'userId', '-at', '-__name__');

  test('is reported without the document id field when no index is declared', () => {
    expect(findMissingIndexes([usedIndex], {}, [])).toEqual([
      createIndex('COLLECTION', 'kind', 'userId', '-at'),
    ]);
  });

  test('is served by an index with the equality fields in another order', () => {
    const indexes = [createIndex('COLLECTION', 'userId', 'kind', '-at')];
    expect(findMissingIndexes([usedIndex], { indexes }, [])).toEqual([]);
  });

  test.each([
    ['direction', createIndex('COLLECTION', 'kind', 'userId', 'at')],
    ['sort field', createIndex('COLLECTION', '-at', 'kind', 'userId')],
    ['scope', createIndex('COLLECTION_GROUP', 'kind', 'userId', '-at')],
    ['field count', createIndex('COLLECTION', 'userId', '-at')],
    ['collection', { ...usedIndex, collectionGroup: 'ledgerEvents' }],
  ])('is not served by an index with another %s', (_, index) => {
    expect(findMissingIndexes([usedIndex], { indexes: [index] }, [])).toHaveLength(1);
  });
});

describe('a collection group query on one field', () => {
  const usedIndex = createIndex('COLLECTION_GROUP', 'userId');

  test('needs a field override', () => {
    expect(findMissingIndexes([usedIndex], {}, [])).toEqual([usedIndex]);
  });

  test('is served by an override with collection group scope', () => {
    const fieldOverrides = [createGroupOverride('userId')];
    expect(findMissingIndexes([usedIndex], { fieldOverrides }, [])).toEqual([]);
  });
});

describe('an equality-only query', () => {
  const collectionIndex = createIndex('COLLECTION', 'state', 'userId');
  const groupIndex = createIndex('COLLECTION_GROUP', 'state', 'userId');

  test('needs no declaration in collection scope', () => {
    expect(findMissingIndexes([collectionIndex], {}, equalityQueries)).toEqual([]);
  });

  test('is reported when one of its fields is exempt from indexing', () => {
    const fieldOverrides = [{ collectionGroup: 'entries', fieldPath: 'state', indexes: [] }];
    expect(findMissingIndexes([collectionIndex], { fieldOverrides }, equalityQueries)).toEqual([
      collectionIndex,
    ]);
  });

  test('needs an override for every field in collection group scope', () => {
    const fieldOverrides = [createGroupOverride('userId')];
    expect(findMissingIndexes([groupIndex], { fieldOverrides }, equalityQueries)).toEqual([
      groupIndex,
    ]);
  });

  test('is served by a composite index with its fields in any order', () => {
    const indexes = [createIndex('COLLECTION_GROUP', 'userId', 'state')];
    expect(findMissingIndexes([groupIndex], { indexes }, equalityQueries)).toEqual([]);
  });
});
