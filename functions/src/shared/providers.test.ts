import { awaitProvider, PROVIDER_TIMEOUT_MS } from './providers';

afterEach(() => jest.useRealTimers());

it('refuses with provider_timeout when the provider never answers', async () => {
  jest.useFakeTimers();
  const result = awaitProvider(
    { logger: { warn: jest.fn() } },
    'findTransfer',
    new Promise(() => {}),
  );

  jest.advanceTimersByTime(PROVIDER_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ details: { code: 'provider_timeout' } });
});
