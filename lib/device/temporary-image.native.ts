import { File } from "expo-file-system";

export const readTemporary = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export function discardTemporary(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
