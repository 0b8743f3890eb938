// Draws the brand mark into the PNG files in assets/.
import { CRESCENT_PATH, REFLECTION_LINES, RING } from "@/theme/brandMarkGeometry";
import { PALETTES } from "@/theme/palettes";

import { launchChromium } from "./launchChromium";

type Icon = {
  fileName: string;
  sizePx: number;
  /** The width of the mark as a fraction of the image's width. */
  markScale: number;
  variant: "opaque" | "transparent" | "monochrome";
};

const ICONS: Icon[] = [
  { fileName: "icon.png", sizePx: 1024, markScale: 0.78, variant: "opaque" },
  // A launcher mask can crop everything outside the central 66 of an adaptive icon's 108 dp.
  { fileName: "adaptive-icon-foreground.png", sizePx: 1024, markScale: 0.54, variant: "transparent" },
  { fileName: "adaptive-icon-monochrome.png", sizePx: 1024, markScale: 0.5, variant: "monochrome" },
  // Android 12 and later crop the splash image to a circle.
  { fileName: "splash-icon.png", sizePx: 1024, markScale: 0.9, variant: "transparent" },
  { fileName: "notification-icon.png", sizePx: 96, markScale: 0.94, variant: "monochrome" },
];

function formatElement(tagName: string, attributes: Record<string, string | number>): string {
  const attributeTexts = Object.entries(attributes).map(([name, value]) => `${name}="${value}"`);
  return `<${tagName} ${attributeTexts.join(" ").replace("strokeWidth", "stroke-width")}/>`;
}

function buildIconPage({ markScale, variant }: Icon): string {
  const palette = PALETTES.dark;
  const markColor = variant === "monochrome" ? "white" : palette.accent;
  const reflectionColor = variant === "monochrome" ? "white" : palette.textHighlight;
  const background =
    variant === "opaque" ? `linear-gradient(${palette.backgroundTop}, ${palette.backgroundBottom})` : "none";
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg viewBox="0 0 100 100" width="${markScale * 100}%" stroke-linecap="round">
        ${formatElement("circle", { ...RING, fill: "none", stroke: markColor })}
        ${formatElement("path", { d: CRESCENT_PATH, fill: markColor })}
        ${REFLECTION_LINES.map((line) => formatElement("line", { ...line, stroke: reflectionColor })).join("")}
      </svg>
    </body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    for (const icon of ICONS) {
      const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
      await page.setContent(buildIconPage(icon));
      await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: icon.variant !== "opaque" });
      console.log(`Wrote assets/${icon.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
