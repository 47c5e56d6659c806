import { ALL_TIME } from "@/lib/dates/period";
import { OdometerConflictError } from "@/lib/odometer/readings";
import { createTestContext } from "@/test/context";
import {
  addExpense,
  addFillUp,
  addService,
  addVehicle,
  createPickedPhoto,
  listStoredPhotos,
} from "@/test/records";

import { getCurrentOdometerKm } from "./odometer";
import { listHistoryPage } from "./serviceHistory";

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

describe("the history", () => {
  const listPage = (filter = {}) =>
    listHistoryPage(
      context.database,
      { vehicleId, period: ALL_TIME, ...filter },
      { limit: 30, offset: 0 },
    );

  beforeEach(async () => {
    await addService(context, vehicleId, {
      date: "2027-01-02",
      parts: [{ name: "Ölfilter [100%]", costMilli: 12_000 }],
    });
    await addService(context, vehicleId, {
      date: "2027-01-03",
      types: ["brakeCheck"],
      workshop: "Mill Road",
    });
    await addExpense(context, vehicleId);
  });

  test.each([
    [{}, [5000, 50_000, 62_000]],
    [{ kind: "expense" }, [5000]],
    [{ kind: "service", type: "oilChange" }, [62_000]],
    [{ searchText: "ölFILTER" }, [62_000]],
    [{ searchText: "[100%]" }, [62_000]],
    [{ searchText: "mill r" }, [50_000]],
    [{ searchText: "*" }, []],
  ])("filtered by %j has the costs %j", (filter, expected) => {
    expect(listPage(filter).map(({ costMilli }) => costMilli)).toEqual(expected);
  });

  test("totals a month over labor, parts and expenses", () => {
    expect(listPage()[0].monthTotalMilli).toBe(117_000);
  });
});

describe("beside a fill-up at 11000 km on 5 January, a service reading", () => {
  beforeEach(() =>
    addFillUp(context, vehicleId, { date: "2027-01-05T12:00:00", odometerKm: 11_000 }),
  );

  test.each([
    ["2027-01-05", 10_900, 11_000],
    ["2027-01-05", 11_100, 11_100],
    ["2027-01-06", 11_000, 11_000],
  ])("on %s at %p km is accepted", async (date, odometerKm, expectedOdometerKm) => {
    await addService(context, vehicleId, { date, odometerKm });
    expect(getCurrentOdometerKm(context.database, vehicleId)).toBe(expectedOdometerKm);
  });

  test("that is lower on a later day is refused and leaves no invoice photo", async () => {
    const service = {
      date: "2027-01-06",
      odometerKm: 10_900,
      invoice: await createPickedPhoto(context),
    };
    await expect(addService(context, vehicleId, service)).rejects.toThrow(OdometerConflictError);
    expect(await listStoredPhotos(context)).toEqual([]);
  });
});
