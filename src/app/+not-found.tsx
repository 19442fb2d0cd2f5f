import type { ReactElement } from 'react';

import { MissingPage } from '../components/frame/missing-page';

export default function NotFound(): ReactElement {
  return <MissingPage title="There is no such page" hint="The link may be old or mistyped." />;
}
