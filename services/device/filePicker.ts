import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { FilePicker } from "../filePicker";

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Android providers report unreliable MIME types for CSV and GPX, so readers check the content.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size } : null;
  },
};
