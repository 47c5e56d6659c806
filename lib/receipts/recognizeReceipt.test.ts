import { layOutLines } from "@/test/fakes/fakeReceiptReader";

import { recognizeReceipt } from "./recognizeReceipt";

const CONTEXT = { locale: { regionCode: "IE" }, today: "2027-01-08" };

test("stops once the costs multiply and two passes agree on the date", async () => {
  const recognizeLines = jest.fn(async () =>
    layOutLines(["06/01/2027", "40.00 L x 1.300", "Total 52.00"]),
  );

  await recognizeReceipt(recognizeLines, CONTEXT);

  expect(recognizeLines).toHaveBeenCalledTimes(2);
});

test("combines the values that different passes read correctly", async () => {
  const passes = [
    ["48.00 L x 1.300", "Total 52.00"],
    ["40.00 L x 7.300", "Total 62.00"],
  ];

  const fields = await recognizeReceipt(async () => layOutLines(passes.shift() ?? []), CONTEXT);

  expect(fields).toMatchObject({ amount: 40, unitPrice: 1.3, total: 52 });
});

test("keeps the finished passes when it is aborted", async () => {
  const controller = new AbortController();
  const recognizeLines = jest
    .fn()
    .mockResolvedValueOnce(layOutLines(["Total 52.00"]))
    .mockImplementation(() => new Promise(() => controller.abort()));

  const fields = await recognizeReceipt(recognizeLines, CONTEXT, { signal: controller.signal });

  expect(fields.total).toBe(52);
});
