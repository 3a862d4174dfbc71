import type { Size } from './media.types';

export const JPEG_QUALITY = 0.85;

/** The size that an image is scaled down to so that no side is longer than `edge`. Null if none is. */
export function sizeWithin({ width, height }: Size, edge: number): Size | null {
  const scale = edge / Math.max(width, height);
  // The short side of a thin image would round down to nothing.
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return scale < 1 ? { width: scaled(width), height: scaled(height) } : null;
}
