import type { Database } from "@/db/database";
import type { Localization } from "@/lib/format/localization";
import type { Settings } from "@/lib/settings/settings";
import type { Services } from "@/services/services";

/** What every command receives. One that needs more takes `CommandContext & Pick<Services, ...>`. */
export interface CommandContext
  extends
    Localization,
    Pick<
      Services,
      | "clock"
      | "fileStore"
      | "keyValueStore"
      | "locale"
      | "location"
      | "notifier"
      | "generateId"
      | "logError"
    > {
  database: Database;
  settings: Settings;
}
