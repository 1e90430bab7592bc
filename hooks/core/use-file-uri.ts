import { useEffect, useState } from "react";

import { useApp } from "./use-app";

/** A stored file's address: undefined while it is looked up, and null if the file is missing. */
export function useFileUri(path: string): string | null | undefined {
  const { files } = useApp();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    const linking = files.link(path).catch(() => null);
    void linking.then((link) => setUri(link?.uri ?? null));
    return () => void linking.then((link) => link?.release());
  }, [files, path]);
  return uri;
}
