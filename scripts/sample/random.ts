import { createCipheriv, createHash } from "node:crypto";

export interface Random {
  /** From 0 up to 1. */
  share(): number;
  between(min: number, max: number): number;
  pick<T>(options: readonly T[]): T;
  bytes(length: number): Buffer;
  id(): string;
}

/** The same seed gives the same numbers: they are a cipher's keystream. */
export function seededRandom(seed: number): Random {
  const stream = createCipheriv("aes-256-ctr", createHash("sha256").update(String(seed)).digest(), Buffer.alloc(16));
  const bytes = (length: number): Buffer => stream.update(Buffer.alloc(length));
  const share = (): number => bytes(4).readUInt32LE() / 2 ** 32;
  return {
    share,
    bytes,
    between: (min, max) => min + share() * (max - min),
    pick: (options) => options[Math.floor(share() * options.length)]!,
    id: () =>
      bytes(16)
        .toString("hex")
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-"),
  };
}
