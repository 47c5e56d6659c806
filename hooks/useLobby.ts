import { useState } from "react";

import { ROOM_CODE_LENGTH } from "@/lib/intercom/roomCode";
import type { SessionOptions } from "@/services/intercomTransport";

import { useAction } from "./useAction";
import { useServices } from "./useAppInstance";
import { useIntercomPermissions } from "./useIntercomPermissions";
import { useLocalization } from "./useLocalization";
import { useRiderName } from "./useRiderName";

/** The state and actions of creating or joining a room. */
export function useLobby() {
  const { intercom } = useServices();
  const { translate } = useLocalization();
  const { runAction } = useAction();
  const { ensurePermissions, deniedPermission } = useIntercomPermissions();
  const [code, setCode] = useState("");
  const [isScannerOpen, setIsScannerOpen] = useState(false);

  const sessionOptions: SessionOptions = {
    riderName: useRiderName(),
    notificationTexts: {
      title: translate("intercom.roomOpen"),
      message: translate("intercom.notification.message"),
      startTalkingLabel: translate("intercom.notification.startTalking"),
      stopTalkingLabel: translate("intercom.notification.stopTalking"),
    },
  };

  const createRoom = () =>
    runAction(async () => {
      if (!(await ensurePermissions("room"))) return;
      await intercom.createRoom(intercom.generateRoomCode(), sessionOptions);
    });

  const joinRoom = (roomCode: string) =>
    runAction(async () => {
      if (await ensurePermissions("room")) await intercom.joinRoom(roomCode, sessionOptions);
    });

  /** A complete code joins at once. */
  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === ROOM_CODE_LENGTH) void joinRoom(nextCode);
  }

  return {
    code,
    deniedPermission,
    isScannerOpen,
    createRoom,
    joinRoom,
    changeCode,
    openScanner: () => runAction(async () => setIsScannerOpen(await ensurePermissions("scanner"))),
    closeScanner: () => setIsScannerOpen(false),
  };
}
