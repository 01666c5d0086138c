import { installOfflineFetch } from '../../../dev/fakes/fakeConnectivity';
import type { FakeStore } from '../../../dev/fakes/fakeState';

/** The requests of one device. Of the scenario helpers, only the document readers pass through it. */
export class Network {
  readonly requests: { url: string; body: string }[] = [];
  /** A request whose URL matches gets no answer until the app quits. */
  stalledUrls: RegExp | null = null;
  /** A request whose URL matches fails, although the device is online. */
  failingUrls: RegExp | null = null;
  private readonly responses: Promise<Response>[] = [];
  private readonly stalledRequestResolvers: (() => void)[] = [];

  install(store: FakeStore): void {
    installOfflineFetch(store);
    const sendRequest = globalThis.fetch;
    globalThis.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
      const url = String(input);
      this.requests.push({ url, body: String(init?.body ?? '') });
      const isStalled = this.stalledUrls?.test(url);
      if (isStalled)
        await new Promise<void>((resolve) => this.stalledRequestResolvers.push(resolve));
      if (isStalled || this.failingUrls?.test(url)) throw new TypeError('Network request failed');
      const response = sendRequest(input, init);
      this.responses.push(response);
      return response;
    };
  }

  /** Ends stalled requests and awaits the others, so that none changes the next test's data. */
  async disconnect(): Promise<void> {
    this.stalledRequestResolvers.splice(0).forEach((resolve) => resolve());
    while (this.responses.length > 0) await Promise.allSettled(this.responses.splice(0));
  }

  /** The `data` of each request to the callable `name`. */
  listCalls(name: string): unknown[] {
    return this.requests
      .filter(({ url }) => url.endsWith(`/${name}`))
      .map(({ body }) => (JSON.parse(body) as { data: unknown }).data);
  }
}
