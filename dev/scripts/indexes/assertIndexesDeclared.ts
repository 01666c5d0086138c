import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_HOST, DEV_PORTS } from '../../shared/devApi';
import { ROOT_DIRECTORY, ScriptError } from '../launcher/script';
import {
  type EqualityQuery,
  findMissingIndexes,
  type Index,
  type IndexDeclarations,
} from './findMissingIndexes';

const EQUALITY_QUERIES: EqualityQuery[] = [
  { collectionGroup: 'entries', fieldPaths: ['userId', 'state'] },
  { collectionGroup: 'entries', fieldPaths: ['userId', 'resultSeenAt'] },
  { collectionGroup: 'entries', fieldPaths: ['userId', 'outcome'] },
  { collectionGroup: 'entries', fieldPaths: ['state', 'outcome'] },
  { collectionGroup: 'entries', fieldPaths: ['state', 'outcome', 'isFinal'] },
];

interface IndexUsage {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

export async function readIndexDeclarations(): Promise<IndexDeclarations> {
  const json = await readFile(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8');
  return JSON.parse(json) as IndexDeclarations;
}

/** Throws if a query in one of the projects has needed an index that is not declared. */
export async function assertIndexesDeclared(
  projectIds: string[],
  declarations?: IndexDeclarations,
): Promise<void> {
  const usedIndexes = await Promise.all([...new Set(projectIds)].map(fetchUsedIndexes));
  const missingIndexes = findMissingIndexes(
    usedIndexes.flat(),
    declarations ?? (await readIndexDeclarations()),
    EQUALITY_QUERIES,
  );
  if (missingIndexes.length === 0) return;
  throw new ScriptError(
    [
      'Queries ran that need indexes that firestore.indexes.json lacks:',
      ...new Set(missingIndexes.map((index) => `  ${JSON.stringify(index)}`)),
      'An index with one field belongs in fieldOverrides. A query with equality filters only belongs',
      `in EQUALITY_QUERIES in ${path.relative(ROOT_DIRECTORY, __filename)}.`,
    ].join('\n'),
  );
}

/** The emulator enforces no index, but lists the used ones at this undocumented endpoint. */
async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
  const project = `projects/${projectId}`;
  const url = `http://${DEV_HOST}:${DEV_PORTS.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new ScriptError(`GET ${url} returned status ${response.status}.`);
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.replace(/^.*\/collectionGroups\/|\/indexes\/.*$/g, ''),
    queryScope,
    fields,
  }));
}
