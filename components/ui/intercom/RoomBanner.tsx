import { useNavigation } from "@react-navigation/native";

import { ListRow } from "@/components/ui/primitives";
import { useTourRoom } from "@/hooks/useIntercom";
import { useLocalization } from "@/hooks/useLocalization";

import { describeRoom } from "./describeRoom";

/** Returns to the Tour Room. Renders nothing without an open room. */
export function RoomBanner() {
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const room = useTourRoom();
  return (
    room && (
      <ListRow
        variant="selected"
        icon="radio-handheld"
        tone="brand"
        title={translate("intercom.roomOpen")}
        subtitle={describeRoom(room, translate)}
        onPress={() => navigation.navigate("TourRoom")}
      />
    )
  );
}
