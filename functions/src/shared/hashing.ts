import { createHmac } from 'node:crypto';

import type { Services } from '../services';

export function createKeyedHash({ hashSecret }: Services, ...parts: string[]): string {
  return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('hex');
}
