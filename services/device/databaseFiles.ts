import { Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFiles } from "../databaseFiles";

export const deviceDatabaseFiles: DatabaseFiles = {
  async openFile(uri) {
    const sqlitePath = decodeURIComponent(uri.replace("file://", ""));
    // expo-sqlite parses its directory as a URI, while `attach` and `vacuum into` take a path.
    const connection = await openDatabaseAsync(
      encodeURIComponent(Paths.basename(uri)),
      { useNewConnection: true },
      Paths.dirname(uri),
    );
    return { connection, sqlitePath, closeFile: () => connection.closeAsync() };
  },
};
