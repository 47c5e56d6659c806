import { bytesToNumberLE } from "@noble/curves/utils.js";

import { computeSessionKey, computeShare, computeSharedPoint } from "./cpace";

const decodeBase64 = (text) => Uint8Array.from(Buffer.from(text, "base64"));

// The ristretto255 test vectors of draft-irtf-cfrg-cpace, under their names in the draft:
// github.com/cfrg/draft-irtf-cfrg-cpace, testvectors.json at commit 032a28c.
const PRS = decodeBase64("UGFzc3dvcmQ=");
const CI = decodeBase64("b2MLQl9yZXNwb25kZXILQV9pbml0aWF0b3I=");
const sid = decodeBase64("fktHkdao7wGbk2x5+38sVw==");
const ya = bytesToNumberLE(decodeBase64("2j0jcAqeVpkliu+U3AYN/aXrth8Cpep3+tU/T/CXbQg="));
const yb = bytesToNumberLE(decodeBase64("0jFrRUcYw1Ni2D1p32Mg84V47VmEZRQ14pSXYtkAuA0="));
const ADa = decodeBase64("QURh");
const ADb = decodeBase64("QURi");
const Ya = decodeBase64("1A+yZaer6u55OdkaWF/ln3BT+YLCluxBPGJMZpMI+Ho=");
const Yb = decodeBase64("CLz26Xd6nDE6PbbapRDy05hAMxnCNBvVBqkuZy634wc=");
const K = decodeBase64("4ise93iPZhR4883dTGAHdPwPQea3EVaRkP+I+g5gfgk=");
const ISK = decodeBase64(
  "TFRpoWsjZMS5ROvBp55R0WdK1H2ybocYFU9Z+uv6pS2DRvMKpYN3EX6yDVJ/LLxcdjgff9Ny6J34I5+H8uAu0Q==",
);
const INVALID_Y = decodeBase64("KzxrjE84AOeu9oZAJbTteb1ZkRfkJ8Qb1H2T1lS0pRw=");

test("both shares match the draft's test vectors", () => {
  const input = { password: PRS, channelId: CI, sessionId: sid };
  expect([computeShare(ya, input), computeShare(yb, input)]).toEqual([Ya, Yb]);
});

test("both parties compute the draft's shared point", () => {
  expect([computeSharedPoint(ya, Yb), computeSharedPoint(yb, Ya)]).toEqual([K, K]);
});

test("the session key matches the draft's test vector", () => {
  const sessionKey = computeSessionKey(K, {
    sessionId: sid,
    initiator: { share: Ya, associatedData: ADa },
    responder: { share: Yb, associatedData: ADb },
  });
  expect(sessionKey).toEqual(ISK);
});

test.each([
  ["the draft's invalid encoding", INVALID_Y],
  ["the identity element", new Uint8Array(32)],
  ["a truncated share", Yb.subarray(1)],
])("%s is rejected", (_, share) => {
  expect(computeSharedPoint(ya, share)).toBeNull();
});
