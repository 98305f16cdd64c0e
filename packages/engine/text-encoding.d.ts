// The only host globals that the engine uses. Node, browsers and Expo's Hermes runtime all provide them.
declare class TextEncoder {
  encode(input: string): Uint8Array;
}

declare class TextDecoder {
  decode(input?: Uint8Array, options?: { stream?: boolean }): string;
}
