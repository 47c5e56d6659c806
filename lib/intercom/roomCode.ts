import { parseNumber } from "@/lib/input/parseNumber";

import { decodeUint, type RandomSource } from "./bytes";

export const ROOM_CODE_LENGTH = 6;

const CODE_COUNT = 10 ** ROOM_CODE_LENGTH;
/** 48 bits keep the modulo bias below 4 in 10^9. */
const RANDOM_BYTES = 6;
const QR_PREFIX = "brim:room:";
const QR_PATTERN = new RegExp(`^${QR_PREFIX}(\\d{${ROOM_CODE_LENGTH}})$`);

export function generateRoomCode(random: RandomSource): string {
  const value = decodeUint(random.generateRandomBytes(RANDOM_BYTES)) % CODE_COUNT;
  return String(value).padStart(ROOM_CODE_LENGTH, "0");
}

/** Groups `code` for reading aloud: "482 915". */
export function formatRoomCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}

/** Returns the first six digits of typed or pasted `text`, in ASCII. */
export function extractCodeDigits(text: string): string {
  const digits = Array.from(text, (character) => parseNumber(character) ?? "");
  return digits.join("").slice(0, ROOM_CODE_LENGTH);
}

export function encodeQrText(code: string): string {
  return QR_PREFIX + code;
}

/** Returns the room code in `text`, or null for any other QR code. */
export function decodeQrText(text: string): string | null {
  return QR_PATTERN.exec(text)?.[1] ?? null;
}
