import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog } from './Dialog';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Menu } from './Menu';
import {
  OverlayContext,
  type DialogOptions,
  type Overlay,
  type SheetOptions,
  type ToastOptions,
} from './overlayContext';
import { Sheet } from './Sheet';
import { Toast } from './Toast';
import { useOverlaySlot } from './useOverlaySlot';

/** Draws at most one sheet, one dialog and one toast above the screens. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [sheet, setSheet, closeSheet] = useOverlaySlot<SheetOptions>();
  const [dialog, setDialog, closeDialog] = useOverlaySlot<DialogOptions>();
  const [toast, showToast, hideToast] = useOverlaySlot<ToastOptions>();
  const hasUnsavedInputRef = useRef(false);

  const overlay = useMemo((): Overlay => {
    function openSheet(options: SheetOptions): void {
      Keyboard.dismiss();
      setSheet(options);
    }
    function openDialog(options: DialogOptions): void {
      Keyboard.dismiss();
      setDialog(options);
    }
    function dismissSheet(): void {
      if (!hasUnsavedInputRef.current) {
        closeSheet();
        return;
      }
      openDialog({
        title: 'Discard what you typed?',
        message: 'It hasn’t been saved yet.',
        actions: [{ label: 'Discard', variant: 'danger', onPress: closeSheet }],
        cancelLabel: 'Keep editing',
      });
    }
    return {
      openDialog,
      dismissSheet,
      openSheet,
      closeSheet,
      showToast,
      hideToast,
      openMenu: options =>
        openSheet({ label: options.label, content: <Menu {...options} /> }),
      setHasUnsavedInput: hasUnsavedInput => {
        hasUnsavedInputRef.current = hasUnsavedInput;
      },
    };
  }, [setSheet, closeSheet, setDialog, showToast, hideToast]);

  const isSheetOpen = sheet?.isClosing === false;
  const isDialogOpen = dialog?.isClosing === false;
  return (
    <OverlayContext value={overlay}>
      <View
        collapsable={false}
        aria-hidden={isSheetOpen || isDialogOpen}
        style={styles.screens}
      >
        {children}
      </View>
      {sheet && (
        <View
          collapsable={false}
          aria-hidden={isDialogOpen}
          style={StyleSheet.absoluteFill}
        >
          <Sheet sheet={sheet} onDismiss={overlay.dismissSheet} />
          <DoubleTapGuard key={sheet.id} />
        </View>
      )}
      {dialog && (
        <>
          <Dialog dialog={dialog} onClose={closeDialog} />
          <DoubleTapGuard key={dialog.id} />
        </>
      )}
      {toast && (
        <Toast
          key={toast.id}
          toast={toast}
          placement={isSheetOpen ? 'top' : 'bottom'}
          onClose={hideToast}
        />
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
