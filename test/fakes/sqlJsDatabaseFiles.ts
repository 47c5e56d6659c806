import type { DatabaseFiles } from "@/services/databaseFiles";
import type { FileStore } from "@/services/fileStore";

import { openSqlJsConnection } from "./sqlJsConnection";

/** Copies a file into sql.js's own file system while it is open, and back when it is closed. */
export function createSqlJsDatabaseFiles(fileStore: FileStore): DatabaseFiles {
  return {
    async openFile(uri) {
      const connection = await openSqlJsConnection({ bytes: await fileStore.readBytes(uri) });
      return {
        connection,
        sqlitePath: connection.sqlitePath,
        async closeFile() {
          const bytes = connection.exportBytes();
          connection.closeSync();
          await fileStore.writeFile(uri, bytes);
        },
      };
    },
  };
}
