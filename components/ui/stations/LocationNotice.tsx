import { Notice } from "@/components/ui/primitives";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { useLocationPermission } from "@/hooks/useLocation";

/** Says why the map has no position, and what to do about it. */
export function LocationNotice() {
  const { translate } = useLocalization();
  const { openSystemSettings } = useServices();
  const { runAction } = useAction();
  const { status, requestPermission } = useLocationPermission();
  if (status === undefined) return null;
  if (status === "granted") {
    return <Notice icon="crosshairs-question" message={translate("stations.location.noFix")} />;
  }
  const isDenied = status === "denied";
  return (
    <Notice
      tone={isDenied ? "warning" : "info"}
      icon={isDenied ? "crosshairs-off" : "crosshairs-gps"}
      message={translate(isDenied ? "stations.location.denied" : "stations.location.message")}
      action={{
        label: translate(isDenied ? "common.openSettings" : "stations.location.allow"),
        onPress: () => runAction(isDenied ? openSystemSettings : requestPermission),
      }}
    />
  );
}
