import type { Page } from '@playwright/test';

// Orientation 6 (turn a quarter clockwise), and a GPS block that says 52°31'N 13°24'E.
const EXIF = Buffer.from(
  [
    '457869660000 4d4d002a00000008',
    '0002 011200030000000100060000 882500040000000100000026 00000000',
    '0004 00010002000000024e000000 00020005000000030000005c 000300020000000245000000 000400050000000300000074 00000000',
    '0000003400000001 0000001f00000001 0000000000000001',
    '0000000d00000001 0000001800000001 0000000000000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Red on the left. On the right a JPEG is blue, and a PNG is clear. */
async function drawn(page: Page, type: string, width: number, height: number): Promise<Buffer> {
  const address = await page.evaluate(
    ([type, width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d');
      pen.fillStyle = type === 'image/png' ? 'transparent' : 'blue';
      pen.fillRect(0, 0, width, height);
      pen.fillStyle = 'red';
      pen.fillRect(0, 0, width / 2, height);
      return canvas.toDataURL(type);
    },
    [type, width, height] as const,
  );
  return Buffer.from(address.split(',')[1], 'base64');
}

/** As a phone held upright takes it: stored 2400 by 1200, and shown 1200 by 2400 with the red at the top. */
export async function cameraPhoto(page: Page, name = 'wall.jpg') {
  const plain = await drawn(page, 'image/jpeg', 2400, 1200);
  const marker = Buffer.from([0xff, 0xe1, 0, EXIF.length + 2]);
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([plain.subarray(0, 2), marker, EXIF, plain.subarray(2)]),
  };
}

export const clearPng = async (page: Page, name = 'logo.png') => ({
  name,
  mimeType: 'image/png',
  buffer: await drawn(page, 'image/png', 40, 20),
});

/** An image's size, and the main colour of two of its corners. */
export const lookAt = (page: Page, bytes: Buffer) =>
  page.evaluate(async (base64) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (each) => each.charCodeAt(0))]));
    const { width, height } = image;
    const pen = new OffscreenCanvas(width, height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const colourAt = (x, y) => {
      const [red, , blue, alpha] = pen.getImageData(x, y, 1, 1).data;
      return alpha === 0 ? 'clear' : red > blue ? 'red' : 'blue';
    };
    return { width, height, topRight: colourAt(width - 1, 0), bottomLeft: colourAt(0, height - 1) };
  }, bytes.toString('base64'));
