import { decodeQrText, encodeQrText, extractCodeDigits, generateRoomCode } from "./roomCode";

test("a generated code keeps its leading zeros", () => {
  const random = { generateRandomBytes: () => Uint8Array.of(0, 0, 0, 0, 0, 42) };
  expect(generateRoomCode(random)).toBe("000042");
});

test("the largest random value still gives six digits", () => {
  const random = { generateRandomBytes: (byteCount) => new Uint8Array(byteCount).fill(255) };
  expect(generateRoomCode(random)).toBe("710655");
});

test("a code survives its QR text", () => {
  expect(decodeQrText(encodeQrText("004829"))).toBe("004829");
});

test.each(["482915", "brim:room:48291", "brim:room:4829150", "see brim:room:482915", ""])(
  "the QR text %j is not a room",
  (text) => expect(decodeQrText(text)).toBeNull(),
);

test.each(["048291", "048 291", "048-291", "Room 048.291!", "০৪৮২৯১", "٠٤٨٢٩١", "04829177"])(
  "the typed text %j is the code 048291",
  (text) => expect(extractCodeDigits(text)).toBe("048291"),
);
