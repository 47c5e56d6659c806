import { Notice } from "@/components/ui/primitives";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { useLocationPermission } from "@/hooks/useLocation";

/** Explains and asks for the location permission. Once it is granted, this renders nothing. */
export function LocationPrompt() {
  const { translate } = useLocalization();
  const { openSystemSettings } = useServices();
  const { runAction } = useAction();
  const { status, requestPermission } = useLocationPermission();

  if (status === "undetermined") {
    return (
      <Notice
        tone="info"
        icon="crosshairs-gps"
        message={translate("trips.permission.message")}
        action={{
          label: translate("trips.permission.allow"),
          onPress: () => runAction(requestPermission),
        }}
      />
    );
  }
  return (
    status === "denied" && (
      <Notice
        tone="warning"
        icon="crosshairs-off"
        title={translate("trips.permission.deniedTitle")}
        message={translate("trips.permission.deniedMessage")}
        action={{
          label: translate("common.openSettings"),
          onPress: () => runAction(openSystemSettings),
        }}
      />
    )
  );
}
