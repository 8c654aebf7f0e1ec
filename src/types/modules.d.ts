declare module 'react-zlib-js' {
  const zlib: {
    deflateSync(
      bytes: Uint8Array,
      options?: {
        strategy?: number;
        level?: number;
        memLevel?: number;
        windowBits?: number;
      },
    ): Uint8Array;
    inflateSync(
      bytes: Uint8Array,
      options?: { finishFlush: number },
    ): Uint8Array;
    Z_RLE: number;
    Z_FINISH: number;
    Z_SYNC_FLUSH: number;
  };
  export default zlib;
}

declare module 'react-zlib-js/buffer' {
  const ZlibBuffer: { from(bytes: ArrayLike<number>): Uint8Array };
  export default ZlibBuffer;
}
