import { Notice } from "@/components/ui/primitives";
import type { IconName } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import type { IntercomPermission } from "@/services/intercomPermissions";
import type { IntercomFailure } from "@/services/intercomTransport";

const FAILURE_ICONS: Record<IntercomFailure, IconName> = {
  roomNotFound: "magnify-close",
  roomFull: "account-group",
  replaced: "account-off-outline",
  bluetoothOff: "bluetooth-off",
  locationOff: "map-marker-off-outline",
  unsupported: "cellphone-off",
};

const PERMISSION_ICONS: Record<IntercomPermission, IconName> = {
  nearbyDevices: "access-point-off",
  microphone: "microphone-off",
  camera: "camera-off-outline",
};

export function FailureNotice({ failure }: { failure: IntercomFailure }) {
  const { translate } = useLocalization();
  return (
    <Notice
      tone="danger"
      icon={FAILURE_ICONS[failure]}
      title={translate(`intercom.failures.${failure}.title`)}
      message={translate(`intercom.failures.${failure}.message`)}
    />
  );
}

export function DeniedPermissionNotice({ permission }: { permission: IntercomPermission }) {
  const { openSystemSettings } = useServices();
  const { translate } = useLocalization();
  const { runAction } = useAction();
  return (
    <Notice
      tone="warning"
      icon={PERMISSION_ICONS[permission]}
      title={translate(`intercom.permissions.${permission}.title`)}
      message={translate(`intercom.permissions.${permission}.message`)}
      action={{
        label: translate("common.openSettings"),
        onPress: () => runAction(openSystemSettings),
      }}
    />
  );
}
