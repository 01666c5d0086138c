import { Refusal, type RefusalCode, type RefusalDetails } from '@stakewalk/domain';

export async function expectRefusal(
  call: Promise<unknown>,
  code: RefusalCode,
  context: Omit<RefusalDetails, 'code'> = {},
): Promise<void> {
  await expect(call).rejects.toMatchObject({ details: { code, ...context } });
}

/** Resolves to the refusal's code, or to `accepted`. Rejects on any other error. */
export function getRefusalCode(call: Promise<unknown>): Promise<RefusalCode | 'accepted'> {
  return call.then(
    () => 'accepted',
    (error: unknown) => {
      if (error instanceof Refusal) return error.details.code;
      throw error;
    },
  );
}
