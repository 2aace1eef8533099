const textEncoder = new TextEncoder();
// ignoreBOM keeps a leading U+FEFF, so that every string survives a round trip.
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

export function encodeUtf8(text) {
  return textEncoder.encode(text);
}

export function decodeUtf8(bytes) {
  return textDecoder.decode(bytes);
}

// libsodium's default variant is URL-safe without padding; every stored format uses the original.
export function encodeBase64({ sodium }, bytes) {
  return sodium.to_base64(bytes, sodium.base64_variants.ORIGINAL);
}

export function decodeBase64({ sodium }, text) {
  return sodium.from_base64(text, sodium.base64_variants.ORIGINAL);
}
