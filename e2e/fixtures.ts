import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Page, type TestInfo } from "@playwright/test";

import { scaleText } from "./scaleText";

const LOCAL_URL_PATTERN = /^(http:\/\/127\.0\.0\.1:|blob:|data:)/;
const START_TIMEOUT_MS = 120_000;
const SAFE_AREA_INSETS = { top: 28, bottom: 20 };
const RENDER_DELAY_MS = 300;

function createAppDriver(page: Page, testInfo: TestInfo) {
  const findControl = (name: string | RegExp) =>
    (["button", "radio", "checkbox", "switch", "tab"] as const)
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator));

  async function expectAccessible(stateName: string) {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect.soft(findings, `Accessibility of ${stateName}`).toEqual([]);
  }

  async function saveScreenshots(outputDirectory: string, stateName: string) {
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({ path: `${outputDirectory}/${stateName}-${colorScheme}.png` });
    }
  }

  const driver = {
    /** Console errors that the test provokes on purpose. */
    expectedErrors: [] as RegExp[],

    /** Opens the dev entry. `query` is its URL query, such as "scenario=empty". */
    async openApp(query = "") {
      await page.goto(`/?${query}`, { waitUntil: "commit" });
      const startError = await Promise.race([
        page.getByRole("heading").first().waitFor({ timeout: START_TIMEOUT_MS }),
        page.waitForEvent("pageerror", { timeout: 0 }),
      ]);
      if (startError) throw startError;
    },

    findControl,

    /** With several matches, the last is the one in the topmost layer. */
    pressControl: (name: string | RegExp) => findControl(name).last().click(),

    async fillFields(textsByLabel: Record<string, string>) {
      for (const [name, text] of Object.entries(textsByLabel)) {
        await page.getByRole("textbox", { name, exact: true }).last().fill(text);
      }
    },

    /** Presses the control named `name` and answers the file chooser that it opens. */
    async chooseFile(
      name: string | RegExp,
      file: { name: string; mimeType: string; buffer: Buffer },
    ) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        driver.pressControl(name),
      ]);
      await chooser.setFiles(file);
    },

    expectText: (text: string | RegExp) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),

    /** Marks a state of the UI: `npm run screenshots` captures it, and `npm run test:e2e` audits it. */
    async captureState(stateName: string) {
      await page.waitForTimeout(RENDER_DELAY_MS);
      const { outputDirectory } = testInfo.project.metadata;
      await (outputDirectory
        ? saveScreenshots(outputDirectory, stateName)
        : expectAccessible(stateName));
    },
  };
  return driver;
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Any console error, uncaught exception or non-local request fails the test. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest, testInfo) => {
    const problems: string[] = [];
    page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    page.on("pageerror", (error) => problems.push(String(error.stack)));
    page.on(
      "request",
      (request) =>
        !LOCAL_URL_PATTERN.test(request.url()) &&
        problems.push(`Non-local request: ${request.url()}`),
    );

    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
    const { fontScale = 1 } = testInfo.project.metadata;
    if (fontScale !== 1) await page.addInitScript(scaleText, fontScale);

    const app = createAppDriver(page, testInfo);
    await runTest(app);
    expect(
      problems.filter((problem) => !app.expectedErrors.some((pattern) => pattern.test(problem))),
    ).toEqual([]);
  },
});

export { expect };
