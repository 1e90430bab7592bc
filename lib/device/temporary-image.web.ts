export const readTemporary = async (uri: string): Promise<Uint8Array> =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const discardTemporary = (uri: string): void => URL.revokeObjectURL(uri);
