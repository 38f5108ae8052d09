// Hermes has no TextDecoder. These conversions use only engine built-ins, so they run natively.

/** Decodes a binary string, as `atob` returns it. Returns null if it is not valid UTF-8. */
export function decodeUtf8(binary: string): string | null {
  try {
    return decodeURIComponent(escape(binary)).replace(/^\uFEFF/, '');
  } catch {
    return null;
  }
}

/** Encodes `text` as a binary string, as `btoa` takes it. */
export function encodeUtf8(text: string): string {
  return unescape(encodeURIComponent(text));
}
