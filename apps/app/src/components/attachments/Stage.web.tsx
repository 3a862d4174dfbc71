import { useRef, useState, type CSSProperties, type PointerEvent, type ReactNode } from 'react';
import { endSwipe, type StageProps } from './stage-contract';

// The browser zooms, by pinch, and takes the drags too while it is zoomed in.
const AREA: CSSProperties = { display: 'grid', placeItems: 'center', flex: 1, userSelect: 'none', outline: 0 };
const isZoomed = () => (window.visualViewport?.scale ?? 1) > 1.01;

/** The picture, never larger than it is. A finger swipes it, and a click beside it closes the viewer. */
export function Stage({ picture, onTurn, onClose, children }: StageProps): ReactNode {
  const start = useRef<{ x: number; y: number }>(null);
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const [zoomed, setZoomed] = useState(isZoomed);
  const { width, height, name } = picture;

  function move({ clientX, clientY }: PointerEvent) {
    if (start.current) setOffset({ x: clientX - start.current.x, y: clientY - start.current.y });
  }
  function rest() {
    start.current = null;
    setOffset({ x: 0, y: 0 });
  }
  const size =
    width && height
      ? { width: `min(${width}px, 100cqw, ${(100 * width) / height}cqh)`, aspectRatio: width / height }
      : { width: '100%', height: '100%' };

  return (
    <div
      style={{ ...AREA, containerType: 'size', touchAction: zoomed ? 'auto' : 'pinch-zoom' }}
      onTouchEnd={() => setZoomed(isZoomed())}
      onPointerDown={({ pointerType, isPrimary, clientX, clientY }) => {
        start.current = pointerType !== 'mouse' && isPrimary && !isZoomed() ? { x: clientX, y: clientY } : null;
      }}
      onPointerMove={move}
      onPointerCancel={rest}
      onPointerUp={() => {
        if (start.current) endSwipe(offset.x, offset.y, { onTurn, onClose });
        rest();
      }}
      onClick={({ target, currentTarget }) => target === currentTarget && onClose()}
    >
      <div
        role="img"
        aria-label={name}
        style={{ ...size, position: 'relative', translate: `${offset.x}px ${offset.y}px` }}
      >
        {children}
      </div>
    </div>
  );
}
