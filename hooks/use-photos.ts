import { useEffect, useState } from "react";

import { addPhoto, deletePhoto } from "@/lib/actions/photos";
import type { Picture } from "@/lib/device/images.types";
import type { Photo } from "@/lib/rules/records";
import { t } from "@/lib/strings";

import { showToast } from "./feedback";
import { useApp } from "./use-app";
import { useCommand } from "./use-command";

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

export function usePhotoCommands(): {
  add(sessionId: string, capture: () => Promise<Picture>): Promise<void>;
  remove(photo: Photo): void;
} {
  const run = useCommand();
  return {
    add: (sessionId, capture) => run(async (context) => addPhoto(context, sessionId, await capture())),
    remove: (photo) =>
      run(async (context) => showToast({ message: t("photo.removed"), undoable: await deletePhoto(context, photo) })),
  };
}
