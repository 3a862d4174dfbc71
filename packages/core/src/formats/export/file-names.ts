/** Forbidden on some system, special in a file URL, or able to hide an extension by turning the text around. */
const UNSAFE = /[\p{Cc}\p{Surrogate}\u200E\u200F\u202A-\u202E\u2066-\u2069<>:"/\\|?*#%[\]^]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|(com|lpt)[\d¹²³])\s*(\.|$)/i;
const EXTENSION = /\.[\p{L}\p{N}]{1,12}$/u;

/** At four bytes each, this leaves room for an extension and a number within the usual 255 bytes. */
const STEM_CHARACTERS = 48;

const trimmed = (text: string) => text.replace(/^[\s.]+|[\s.]+$/g, '');

function partsOf(name: string): [stem: string, extension: string] {
  const extension = EXTENSION.exec(name)?.[0] ?? '';
  return [name.slice(0, name.length - extension.length), extension];
}

/** One step of a path that every system takes as it is: no folders, no hidden file, and not too long. */
export function safeFileName(name: string): string {
  const [stem, extension] = partsOf(name.normalize('NFC').replace(UNSAFE, '_'));
  const short = trimmed(Array.from(trimmed(stem)).slice(0, STEM_CHARACTERS).join('')) || '_';
  return (WINDOWS_DEVICE.test(short) ? `_${short}` : short) + extension;
}

/** Gives safe names for one folder, which differ even where case is ignored. */
export function uniqueNames(): (name: string) => string {
  const taken = new Set<string>();
  const lastNumbers = new Map<string, number>();
  const keyOf = (name: string) => name.toUpperCase().toLowerCase();
  return (wanted) => {
    const safe = safeFileName(wanted);
    const [stem, extension] = partsOf(safe);
    let [name, number] = [safe, lastNumbers.get(keyOf(safe)) ?? 1];
    while (taken.has(keyOf(name))) name = `${stem} (${++number})${extension}`;
    lastNumbers.set(keyOf(safe), number);
    taken.add(keyOf(name));
    return name;
  };
}
