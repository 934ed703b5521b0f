// Modal dialogs that stand in for the operating system's own.
import type { ReactNode } from "react";
import { createPortal } from "react-dom";
import { create } from "zustand";

const useDialogStore = create<{ dialog: ReactNode }>(() => ({ dialog: null }));

/** Shows the dialog that `renderDialog` returns, and resolves with the value that closes it. */
export function showSystemDialog<Result>(
  renderDialog: (onClose: (result: Result) => void) => ReactNode,
): Promise<Result> {
  return new Promise((resolve) => {
    const dialog = renderDialog((result) => {
      useDialogStore.setState({ dialog: null });
      resolve(result);
    });
    useDialogStore.setState({ dialog });
  });
}

export function SystemDialogHost() {
  return useDialogStore((state) => state.dialog);
}

interface SystemDialogProps {
  title: string;
  onCancel: () => void;
  children: ReactNode;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function SystemDialog({ title, onCancel, children }: SystemDialogProps) {
  return createPortal(
    <dialog ref={openModal} className="phone-ui phone-dialog" aria-label={title} onClose={onCancel}>
      <header>
        <h2>{title}</h2>
        <button onClick={onCancel}>Close</button>
      </header>
      {children}
    </dialog>,
    document.body,
  );
}
