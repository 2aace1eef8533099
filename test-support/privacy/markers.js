/** Returns the forms in which `marker`, a string or bytes, can appear inside other data. */
function listEncodings(marker) {
  const bytes = Buffer.from(marker);
  // Base64 encodes groups of three bytes, so its output depends on the marker's alignment.
  const base64Texts = [0, 1, 2].map((offset) =>
    bytes.subarray(offset).toString('base64').slice(0, -4),
  );
  return [bytes, bytes.toString('hex'), ...base64Texts];
}

/** Returns the names of the markers that appear in any of `contents`. */
export function findMarkers(contents, markersByName) {
  const data = Buffer.concat(contents.map((content) => Buffer.from(content)));
  return Object.keys(markersByName).filter((name) =>
    listEncodings(markersByName[name]).some((encoding) => data.includes(encoding)),
  );
}

/** Returns `jpeg` with an EXIF segment whose GPSMapDatum tag is `text`. */
export function addGpsTag(jpeg, text) {
  const value = Buffer.from(`${text}\0`);
  const formatHex = (number, byteCount) => number.toString(16).padStart(byteCount * 2, '0');
  const headerHex = [
    '457869660000', // "Exif"
    '4d4d 002a 00000008', // Big-endian TIFF header; the first directory is at offset 8.
    '0001 8825 0004 00000001 0000001a 00000000', // One entry: the GPS directory is at offset 26.
    `0001 0012 0002 ${formatHex(value.length, 4)} 0000002c 00000000`, // GPSMapDatum, at offset 44.
  ]
    .join('')
    .replaceAll(' ', '');
  const payload = Buffer.concat([Buffer.from(headerHex, 'hex'), value]);
  const segmentStart = Buffer.from(`ffe1${formatHex(payload.length + 2, 2)}`, 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), segmentStart, payload, jpeg.subarray(2)]);
}
