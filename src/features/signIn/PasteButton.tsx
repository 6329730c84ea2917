import type { ReactElement } from 'react';
import { useOverlay } from '../../components/overlay';
import { Button } from '../../components/ui';
import { ClipboardTextIcon } from '../../components/ui/icons';
import { useServices } from '../../hooks/useServices';

export interface CodePasteProps {
  findCode: (text: string) => string | undefined;
  /** The toast for a clipboard that holds no code. */
  missingCodeMessage: string;
}

interface PasteButtonProps extends CodePasteProps {
  onPaste: (code: string) => void;
}

export function PasteButton({
  findCode,
  missingCodeMessage,
  onPaste,
}: PasteButtonProps): ReactElement {
  const { clipboard } = useServices();
  const { showToast } = useOverlay();

  async function pasteCode(): Promise<void> {
    const code = findCode(await clipboard.readText());
    if (code) {
      onPaste(code);
    } else {
      showToast({ message: missingCodeMessage });
    }
  }

  return (
    <Button
      label="Paste"
      icon={ClipboardTextIcon}
      variant="secondary"
      onPress={pasteCode}
    />
  );
}
