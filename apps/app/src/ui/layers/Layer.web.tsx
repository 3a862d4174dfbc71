import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import { isImeKey } from '../keys';
import type { LayerHostProps, LayerProps } from './contract';

const Overlay = createContext<ReactNode>(null);

const FRAME: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  margin: 0,
  padding: 0,
  border: 0,
  outline: 0,
  overflow: 'clip',
  background: 'none',
};

/** A phone's keyboard covers the page without resizing it, so the frame follows the part that is left. */
function followKeyboard(frame: HTMLElement): () => void {
  const viewport = window.visualViewport;
  const fit = () => {
    if (viewport?.scale !== 1) return;
    frame.style.top = `${viewport.offsetTop}px`;
    frame.style.height = `${viewport.height}px`;
  };
  viewport?.addEventListener('resize', fit);
  viewport?.addEventListener('scroll', fit);
  return () => {
    viewport?.removeEventListener('resize', fit);
    viewport?.removeEventListener('scroll', fit);
  };
}

/** A modal `<dialog>`: the browser stacks it, keeps the focus inside it, and gives the focus back afterwards. */
export function Layer({ label, role, onClose, children }: LayerProps): ReactNode {
  const overlay = use(Overlay);
  const dialog = useRef<HTMLDialogElement>(null);
  // The children wait for the dialog to open, since nothing in a closed one can take the focus.
  const [open, setOpen] = useState(false);

  useLayoutEffect(() => {
    const frame = dialog.current as HTMLDialogElement;
    frame.showModal();
    setOpen(true);
    const stopFollowing = followKeyboard(frame);
    return () => {
      stopFollowing();
      frame.close();
    };
  }, []);

  const isOwn = (target: EventTarget) => (target as Element).closest('dialog') === dialog.current;

  // While capturing, because a text field keeps its keys from bubbling.
  function closeOnEscape(event: KeyboardEvent) {
    if (event.key !== 'Escape' || isImeKey(event.nativeEvent) || !isOwn(event.target)) return;
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return createPortal(
    <dialog
      ref={dialog}
      role={role}
      aria-label={label}
      style={FRAME}
      onKeyDownCapture={closeOnEscape}
      onKeyDown={(event) => event.stopPropagation()}
      onCancel={(event) => {
        event.preventDefault();
        if (isOwn(event.target)) onClose();
      }}
      // A browser closes the dialog by force on a second back gesture, but only its owner may end it.
      onClose={() => dialog.current?.open === false && dialog.current.showModal()}
    >
      {open && children}
      {open && overlay}
    </dialog>,
    document.body,
  );
}

export function LayerHost({ overlay, children }: LayerHostProps): ReactNode {
  return <Overlay value={overlay}>{children}</Overlay>;
}
