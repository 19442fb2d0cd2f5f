// Fails when a Hermes bundle is too large, or was built with the test store on.
import assert from 'node:assert/strict';

import { MAX_BUNDLE_BYTES, phoneBundles } from './phone-bundles';

for (const { platform, bytes } of phoneBundles()) {
  assert(
    bytes.length <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${bytes.length} bytes, over ${MAX_BUNDLE_BYTES}.`,
  );
  // src/device/services.ts leaves one of these two words in the bundle.
  assert(
    bytes.includes('billing:none') && !bytes.includes('billing:test-store'),
    `The ${platform} bundle has the test store on.`,
  );
  console.log(`${platform}: ${(bytes.length / 1e6).toFixed(2)} MB, test store off`);
}
