// Fails when a Hermes bundle in dist-phone/ is too large, or was built with the test store on.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const MAX_BYTES = 7_500_000;

for (const platform of ['ios', 'android']) {
  const folder = `dist-phone/_expo/static/js/${platform}`;
  const [file] = readdirSync(folder).filter((name) => name.endsWith('.hbc'));
  const bundle = readFileSync(`${folder}/${file}`);
  assert(
    bundle.length <= MAX_BYTES,
    `The ${platform} bundle has ${bundle.length} bytes, over the limit of ${MAX_BYTES}.`,
  );
  // See src/device/services.ts.
  assert(
    bundle.includes('billing:none') && !bundle.includes('billing:test-store'),
    `The ${platform} bundle has the test store on.`,
  );
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(2)} MB, test store off`);
}
