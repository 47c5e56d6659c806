import { useState } from "react";

import type { IntercomPermission } from "@/services/intercomPermissions";

import { useServices } from "./useAppInstance";
import { useDialog } from "./useDialog";
import { useLocalization } from "./useLocalization";

const PERMISSIONS_BY_FEATURE = {
  room: ["nearbyDevices", "microphone"],
  scanner: ["camera"],
} satisfies Record<string, IntercomPermission[]>;

export function useIntercomPermissions() {
  const { hasPermission, requestPermission } = useServices().intercomPermissions;
  const { translate } = useLocalization();
  const { requestConfirmation } = useDialog();
  const [deniedPermission, setDeniedPermission] = useState<IntercomPermission | null>(null);

  /** Explains and requests what `feature` lacks. Resolves to whether everything is granted. */
  async function ensurePermissions(feature: keyof typeof PERMISSIONS_BY_FEATURE) {
    setDeniedPermission(null);
    const permissions = PERMISSIONS_BY_FEATURE[feature];
    if ((await Promise.all(permissions.map(hasPermission))).every(Boolean)) return true;

    const isConfirmed = await requestConfirmation({
      title: translate(`intercom.permissions.${feature}.title`),
      message: translate(`intercom.permissions.${feature}.message`),
      confirmLabel: translate("intercom.permissions.continue"),
      cancelLabel: translate("intercom.permissions.notNow"),
    });
    if (!isConfirmed) return false;

    for (const permission of permissions) {
      if (await requestPermission(permission)) continue;
      setDeniedPermission(permission);
      return false;
    }
    return true;
  }

  return { ensurePermissions, deniedPermission };
}
