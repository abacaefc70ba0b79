import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';

import { ServiceError, type ServiceErrorCode } from '@polyrow/contracts';

interface EncodedError {
  message: string;
  code: ServiceErrorCode | null;
}

// MessagePack itself would decode each of these as a Uint8Array.
const TYPED_ARRAY_CLASSES = [
  Float32Array,
  Float64Array,
  Int16Array,
  Int32Array,
  Uint16Array,
  Uint32Array,
];
const ERROR_EXTENSION_TYPE = TYPED_ARRAY_CLASSES.length;

const extensionCodec = new ExtensionCodec();

TYPED_ARRAY_CLASSES.forEach((TypedArray, type) => {
  extensionCodec.register({
    type,
    encode: (value) =>
      value instanceof TypedArray
        ? new Uint8Array(value.buffer, value.byteOffset, value.byteLength)
        : null,
    // The copy is aligned for the element type.
    decode: (bytes) => new TypedArray(new Uint8Array(bytes).buffer),
  });
});

extensionCodec.register({
  type: ERROR_EXTENSION_TYPE,
  encode(value) {
    if (!(value instanceof Error)) return null;
    const code = value instanceof ServiceError ? value.code : null;
    return encode({ message: value.message, code } satisfies EncodedError);
  },
  decode(bytes) {
    const { message, code } = decode(bytes) as EncodedError;
    return code === null ? new Error(message) : new ServiceError(code);
  },
});

export function encodeMessage(message: unknown): Uint8Array {
  return encode(message, { extensionCodec, ignoreUndefined: true });
}

export function decodeMessage(bytes: Uint8Array | ArrayBuffer): unknown {
  return decode(bytes, { extensionCodec });
}
