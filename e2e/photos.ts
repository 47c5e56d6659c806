import type { Page } from "@playwright/test";

/** Draws `lines` on a paper slip, as a stand-in for a photographed receipt or document. */
export async function drawPaperPhoto(page: Page, lines: string[]) {
  const dataUrl = await page.evaluate((textLines) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 600, height: 800 });
    const context = canvas.getContext("2d");
    context.fillStyle = "#f4f1e8";
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = "#222";
    context.font = "36px monospace";
    textLines.forEach((line, index) => context.fillText(line, 60, 180 + index * 70));
    return canvas.toDataURL("image/jpeg");
  }, lines);
  return {
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(dataUrl.split(",")[1], "base64"),
  };
}
