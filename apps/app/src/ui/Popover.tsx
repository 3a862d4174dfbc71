import { useLayoutEffect, useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { isRtl } from './direction';
import { Appear } from './layers/Appear';
import { Backdrop } from './layers/Backdrop';
import { Layer } from './layers/Layer';
import { useKeyboardCover } from './layers/use-keyboard-cover';
import { place, type Rect } from './placement';
import { Sheet } from './Sheet';
import { makeStyles, useLayout } from './theme';
import { RADIUS, SHADOW } from './tokens';

/** The control that opened it, or a point in the window. */
export type Anchor = RefObject<View | null> | { x: number; y: number };

interface PopoverProps {
  /** Its name, and the sheet's title on phones. */
  label: string;
  anchor: Anchor;
  /** The least width. It is never narrower than its anchor. */
  width?: number;
  /** About how tall it will be, to choose the side that has room. */
  height?: number;
  /** On phones, takes the sheet's whole height. */
  tall?: boolean;
  onClose: () => void;
  /** They bring their own padding and scrolling. */
  children: ReactNode;
}

function Floating({ label, anchor, width = 240, height = 320, onClose, children }: PopoverProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<Rect>({ x: 0, y: 0, width: 0, height: 0 });
  useLayoutEffect(() => {
    const rect = 'current' in anchor && anchor.current?.getBoundingClientRect?.();
    // Its fields are getters, which a spread would lose.
    if (rect) setMeasured({ x: rect.x, y: rect.y, width: rect.width, height: rect.height });
  }, [anchor, window]);

  const rect = 'current' in anchor ? measured : { ...anchor, width: 0, height: 0 };
  const size = { width: Math.max(width, rect.width), height };
  // A layer ends where the keyboard begins.
  const free = { width: window.width, height: window.height - useKeyboardCover() };
  // Window coordinates run from the left in every language.
  const start = isRtl() ? window.width - rect.x - rect.width : rect.x;
  const { below, x, edge, maxHeight } = place({ ...rect, x: start, y: Math.min(rect.y, free.height) }, size, free);
  const position = { start: x, width: size.width, maxHeight, ...(below ? { top: edge } : { bottom: edge }) };
  return (
    <Layer label={label} onClose={onClose}>
      <Backdrop dim={false} onPress={onClose} />
      <Appear motion="pop" style={[styles.card, position]}>
        {children}
      </Appear>
    </Layer>
  );
}

/** Floats by its anchor on wide screens and is a bottom sheet on phones. It is open for as long as it is mounted. */
export function Popover(props: PopoverProps) {
  if (useLayout() !== 'phone') return <Floating {...props} />;
  return (
    <Sheet title={props.label} onClose={props.onClose} tall={props.tall} scroll={false}>
      {props.children}
    </Sheet>
  );
}

const useStyles = makeStyles(({ color }) => ({
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.raised,
    boxShadow: SHADOW.floating,
  },
}));
