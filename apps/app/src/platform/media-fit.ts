import { SaveFormat, type ImageManipulatorContext, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import type { Size } from './media.types';

export const saveOptions = (format: 'jpeg' | 'png'): SaveOptions =>
  format === 'png' ? { format: SaveFormat.PNG } : { format: SaveFormat.JPEG, compress: 0.85 };

/** Renders an image of that size, scaled down if a side is longer than `edge`. */
export function renderWithin(context: ImageManipulatorContext, size: Size, edge: number): Promise<ImageRef> {
  const scale = edge / Math.max(size.width, size.height);
  // Both sides are given, since the library would round the short side of a thin image down to nothing.
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  if (scale < 1) context.resize({ width: scaled(size.width), height: scaled(size.height) });
  return context.renderAsync();
}
