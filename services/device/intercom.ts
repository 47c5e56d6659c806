import { Camera } from "expo-camera";
import { getRandomValues } from "expo-crypto";

import { createIntercomTransport } from "@/lib/intercom/transport";
import { intercomModule } from "@/modules/intercom";

import type { IntercomPermissions } from "../intercomPermissions";
import type { IntercomTransport } from "../intercomTransport";

const PERMISSION_APIS = {
  nearbyDevices: {
    getStatus: () => intercomModule.getNearbyPermission(),
    requestAccess: () => intercomModule.requestNearbyPermission(),
  },
  microphone: {
    getStatus: Camera.getMicrophonePermissionsAsync,
    requestAccess: Camera.requestMicrophonePermissionsAsync,
  },
  camera: {
    getStatus: Camera.getCameraPermissionsAsync,
    requestAccess: Camera.requestCameraPermissionsAsync,
  },
};

export const deviceIntercomPermissions: IntercomPermissions = {
  hasPermission: async (permission) => (await PERMISSION_APIS[permission].getStatus()).granted,
  requestPermission: async (permission) =>
    (await PERMISSION_APIS[permission].requestAccess()).granted,
};

export function createDeviceIntercom(): IntercomTransport {
  return createIntercomTransport({
    // getRandomBytes falls back to Math.random under a debugger.
    generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    setEventListener: (listener) => void intercomModule.addListener("onIntercomEvent", listener),
    getWifiKind: () => intercomModule.getWifiKind(),
    getRadioStatus: () => intercomModule.getRadioStatus(),
    startSession: (texts) => intercomModule.startSession(texts),
    stopSession: () => intercomModule.stopSession(),
    connectPeer: (peerId) => intercomModule.connectPeer(peerId),
    closeLink: (linkId) => intercomModule.closeLink(linkId),
    configureWifi: (config) => intercomModule.configureWifi(config),
    sendDatagram: (linkId, bytes, isVoice) => intercomModule.sendDatagram(linkId, bytes, isVoice),
    setTransmissionEnabled: (isEnabled) => intercomModule.setTransmissionEnabled(isEnabled),
    enqueueFrame: (streamId, frame) => intercomModule.enqueueFrame(streamId, frame),
    endStream: (streamId) => intercomModule.endStream(streamId),
    setAudioRoute: (routeId) => intercomModule.setAudioRoute(routeId),
  });
}
