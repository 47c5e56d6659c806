import { Button, Column, EmptyState, ProgressBar, Text } from "@/components/ui/primitives";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { JOIN_TIMEOUT_MS } from "@/lib/intercom/limits";
import { formatRoomCode } from "@/lib/intercom/roomCode";

interface RoomSearchProps {
  code: string;
  remainingSeconds: number;
}

export function RoomSearch({ code, remainingSeconds }: RoomSearchProps) {
  const { intercom } = useServices();
  const { translate } = useLocalization();
  return (
    <EmptyState
      size="screen"
      icon="access-point"
      title={translate("intercom.search.title", { code: formatRoomCode(code) })}
      message={translate("intercom.search.message")}
    >
      <Column gap="sm">
        <ProgressBar
          label={translate("intercom.search.progress")}
          progress={1 - (remainingSeconds * 1000) / JOIN_TIMEOUT_MS}
        />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {translate("intercom.search.remaining", { seconds: remainingSeconds })}
        </Text>
      </Column>
      <Button variant="secondary" label={translate("common.cancel")} onPress={intercom.leaveRoom} />
    </EmptyState>
  );
}
