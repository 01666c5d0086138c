import {
  assertIndexesDeclared,
  readIndexDeclarations,
} from '../../dev/scripts/indexes/assertIndexesDeclared';
import { advanceBy, projectId } from '../support/server/testServer';

beforeEach(() => advanceBy(0));

it("accepts the scheduler's queries", async () => {
  await expect(assertIndexesDeclared([projectId])).resolves.toBeUndefined();
});

it('names a removed index, whichever project has used it', async () => {
  const declarations = await readIndexDeclarations();
  const fieldOverrides = declarations.fieldOverrides?.filter(
    ({ fieldPath }) => fieldPath !== 'nextActionAt',
  );
  await expect(
    assertIndexesDeclared(['demo-unused', projectId], { ...declarations, fieldOverrides }),
  ).rejects.toThrow(/"entries".*COLLECTION_GROUP.*nextActionAt/);
});
