import { Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFiles } from "../databaseFiles";

export const deviceDatabaseFiles: DatabaseFiles = {
  async openFile(uri) {
    const sqlitePath = decodeURIComponent(uri.replace("file://", ""));
    const connection = await openDatabaseAsync(
      Paths.basename(sqlitePath),
      { useNewConnection: true },
      Paths.dirname(sqlitePath),
    );
    return { connection, sqlitePath, closeFile: () => connection.closeAsync() };
  },
};
