import { getLengthM } from "@/lib/guidance/route";
import { createTestLocalization } from "@/test/context";
import {
  createDrive,
  createPath,
  createPoint,
  formatGpx,
  formatGpxPoint,
  formatGpxTrack,
} from "@/test/drives";

import { readGpxRoute } from "./readGpxRoute";
import { writeGpxTrack } from "./writeGpxTrack";

const { translate } = createTestLocalization();
const PATH = createPath([0, 0], [0, 200], [200, 200], [200, 400]);
const TRACK = formatGpxTrack(PATH);

const readContent = (content) => readGpxRoute(formatGpx(content), translate);
const listManeuvers = async (content) =>
  (await readContent(content)).steps.map(({ maneuver }) => maneuver);
const formatRouteAtCorner = (content) => `<rte>${formatGpxPoint("rtept", PATH[1], content)}</rte>`;
const formatOsmAndRoads = (roads) =>
  `<extensions><osmand:route>${roads}</osmand:route></extensions>`;
const formatPoints = (tagName, points) =>
  points.map((point) => formatGpxPoint(tagName, point)).join("");

test.each([
  ["a track", TRACK],
  ["two tracks", formatGpxTrack(PATH.slice(0, 2)) + formatGpxTrack(PATH.slice(1))],
  ["a route", `<rte>${formatPoints("rtept", PATH)}</rte>`],
  [
    "a Garmin route",
    `<rte>${formatGpxPoint("rtept", PATH[0], `<extensions><gpxx:RoutePointExtension>${formatPoints("gpxx:rpt", PATH)}</gpxx:RoutePointExtension></extensions>`)}</rte>`,
  ],
])("%s gives the geometry", async (_, content) => {
  expect(getLengthM((await readContent(content)).points)).toBeCloseTo(600, 0);
});

test("without instructions, turns come from the geometry", async () => {
  expect(await listManeuvers(TRACK)).toEqual(["right", "left", "arrive"]);
});

test("a sweeping bend is not a turn", async () => {
  const arc = Array.from({ length: 32 }, (_, index) =>
    createPoint(100 * Math.cos(index / 10), 100 * Math.sin(index / 10)),
  );
  expect(await listManeuvers(formatGpxTrack(arc))).toEqual(["arrive"]);
});

test.each([
  ["GraphHopper", formatRouteAtCorner("<extensions><gh:sign>7</gh:sign></extensions>") + TRACK],
  ["BRouter", formatRouteAtCorner("<extensions><turn>KR</turn></extensions>") + TRACK],
  [
    "OsmAnd",
    formatGpxTrack(
      PATH,
      formatOsmAndRoads('<segment length="2"/><segment length="3" turnType="KR"/>'),
    ),
  ],
  ["a cue sheet", formatGpxPoint("wpt", PATH[1], "<type>Keep Right</type>") + TRACK],
])("the turn codes of %s replace derived turns", async (_, content) => {
  expect(await listManeuvers(content)).toEqual(["keepRight", "arrive"]);
});

test("an OsmAnd turn stays at its junction after a leg that repeats a point", async () => {
  const roads = formatOsmAndRoads(
    '<segment length="2"/><segment length="2"/><segment length="2" startTrkptIdx="2" turnType="TL"/>',
  );
  const viaPoint = formatRouteAtCorner(
    "<extensions><osmand:trkpt_idx>2</osmand:trkpt_idx></extensions>",
  );
  const { steps } = await readContent(
    formatGpxTrack([...PATH.slice(0, 2), ...PATH.slice(1)], roads) + viaPoint,
  );
  expect(steps[0].offsetM).toBeCloseTo(400, 0);
});

test("a written instruction is kept", async () => {
  const [step] = (
    await readContent(formatRouteAtCorner("<desc>rechts abbiegen auf M&#252;hlweg</desc>") + TRACK)
  ).steps;
  expect(step).toEqual({
    maneuver: "right",
    instruction: "Rechts abbiegen auf Mühlweg",
    offsetM: expect.closeTo(200, 0),
  });
});

test("a street name does not decide the direction", async () => {
  expect(
    (await listManeuvers(formatRouteAtCorner("<cmt>Turn right onto Links Road</cmt>") + TRACK))[0],
  ).toBe("right");
});

test("a numbered via point is not a turn code", async () => {
  expect(await listManeuvers(formatRouteAtCorner("<name>1</name>") + TRACK)).toEqual([
    "right",
    "left",
    "arrive",
  ]);
});

test.each([
  ["text", "time,lat,lon", /isn't a GPX file/],
  ["KML", "<kml><Document/></kml>", /isn't a GPX file/],
  ["a truncated file", formatGpx(TRACK).slice(0, -30), /cut short/],
  ["an unclosed comment", formatGpx("<!-- "), /damaged/],
  ["only waypoints", formatGpx(formatPoints("wpt", PATH)), /only waypoints/],
  ["an empty track", formatGpx("<trk><trkseg/></trk>"), /no track or route/],
  [
    "a latitude of 91",
    formatGpx(formatGpxTrack([...PATH, { latitude: 91, longitude: 0 }])),
    /impossible position/,
  ],
])("%s is refused with its cause", async (_, xml, expected) => {
  await expect(readGpxRoute(xml, translate)).rejects.toThrow(expected);
});

test("an exported trip can be followed as a route", async () => {
  const xml = writeGpxTrack({ name: "Tour", note: null, segments: [createDrive(PATH)] });
  expect(getLengthM((await readGpxRoute(xml, translate)).points)).toBeCloseTo(600, -1);
});

test("markup in an exported name stays text", async () => {
  const name = 'A & B </name><x a="1">';
  expect(
    (
      await readGpxRoute(
        writeGpxTrack({ name, note: null, segments: [createDrive(PATH)] }),
        translate,
      )
    ).name,
  ).toBe(name);
});

test.each([
  ["a bare ampersand", "Hills & lakes"],
  ["CDATA", "<![CDATA[Hills & lakes]]>"],
])("a name with %s is read", async (_, nameXml) => {
  const { name } = await readContent(`<metadata><name>${nameXml}</name></metadata>${TRACK}`);
  expect(name).toBe("Hills & lakes");
});

test("a track of many slices keeps every turn", async () => {
  const staircase = Array.from({ length: 2502 }, (_, index) =>
    createPoint(100 * Math.floor(index / 2), 100 * Math.ceil(index / 2)),
  );
  const expected = [...Array(1250).fill(["right", "left"]).flat(), "arrive"];
  expect(await listManeuvers(formatGpxTrack(staircase))).toEqual(expected);
});
