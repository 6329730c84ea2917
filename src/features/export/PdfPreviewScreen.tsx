import type { ReactElement } from 'react';
import { Screen, TopBar } from '../../components/ui';

export function PdfPreviewScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="PdfPreview" />
    </Screen>
  );
}
