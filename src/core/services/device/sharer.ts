import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

import type { SharedFile, Sharer } from "@/core/services/services";

/** Without it, Excel and some text viewers assume a legacy encoding and corrupt "₹". */
const BYTE_ORDER_MARK = "\uFEFF";

async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  // The file stays in the cache: on Android, the receiver may read it after `shareAsync` resolves.
  const file = new File(Paths.cache, fileName);
  file.write(BYTE_ORDER_MARK + content);
  await Sharing.shareAsync(file.uri, { mimeType });
}

export const sharer: Sharer = { shareFile };
