export const MAX_MEMBER_COUNT = 8;
export const MAX_TALKER_COUNT = 2;
export const JOIN_TIMEOUT_MS = 20_000;

/** One AAC frame of 1,024 samples at 16 kHz. It is also the interval of the native tick. */
export const FRAME_DURATION_MS = 64;

/** Holds a full roster, and fits one Wi-Fi datagram. */
export const MAX_PACKET_BYTES = 1180;

/** The slot between the target and the maximum stays free for joiners and returning members. */
export const TARGET_BLUETOOTH_LINK_COUNT = 3;
export const MAX_BLUETOOTH_LINK_COUNT = 4;
