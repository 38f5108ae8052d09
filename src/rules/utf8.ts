// Hermes has no TextDecoder. These conversions use only engine built-ins, so they run natively.

// ASCII needs no conversion. Skipping it, a JSON string or a line at a time, saves time and memory.
const NON_ASCII_SPAN = /[\x80-\uFFFF][^"\n]*/g;

/** Decodes a binary string, as `atob` returns it. Returns null if it is not valid UTF-8. */
export function decodeUtf8(binary: string): string | null {
  try {
    return binary
      .replace(NON_ASCII_SPAN, span => decodeURIComponent(escape(span)))
      .replace(/^\uFEFF/, '');
  } catch {
    return null;
  }
}

/** Encodes `text` as a binary string, as `btoa` takes it. */
export function encodeUtf8(text: string): string {
  return text.replace(NON_ASCII_SPAN, span =>
    unescape(encodeURIComponent(span)),
  );
}
