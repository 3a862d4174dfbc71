const LOCAL_HOST = /^(localhost|\[::1\]|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

type Reading = { url: string; problem?: undefined } | { problem: 'malformed' | 'insecure' };

/** The origin of what the user typed or pasted. Plain HTTP would expose the token, so it is for local networks only. */
export function readServerAddress(typed: string): Reading {
  const text = typed.trim();
  let url: URL;
  try {
    url = new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return { problem: 'malformed' };
  }
  if (!/^https?:$/.test(url.protocol) || url.username || url.password || /\s/.test(text))
    return { problem: 'malformed' };
  return url.protocol === 'http:' && !LOCAL_HOST.test(url.hostname) ? { problem: 'insecure' } : { url: url.origin };
}

export const shortAddress = (url: string): string => url.replace(/^https:\/\//, '');
