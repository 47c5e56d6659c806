import { useLocalization } from "./useLocalization";
import { useSettings } from "./useSettings";
import { useVehicles } from "./useVehicles";

/** The chosen rider name. It defaults to the name of the user's motorcycle or scooter. */
export function useRiderName(): string {
  const { translate } = useLocalization();
  const { riderName } = useSettings();
  const twoWheeler = useVehicles().data?.find(
    ({ type, isArchived }) => !isArchived && (type === "motorcycle" || type === "scooter"),
  );
  return riderName ?? twoWheeler?.name ?? translate("intercom.name.default");
}
