import type { MarkerWind } from "@/features/map/mapProtocol";

/** mapPage.css shows the glyph that matches `data-verdict`. The cone points north and spans 45 degrees. */
const LOCATION_SVG = `<svg viewBox="-24 -24 48 48" aria-hidden="true">
<path class="cone" d="M0 0L-29.8 -72.1A78 78 0 0 1 29.8 -72.1Z"/>
<circle class="halo" r="16.5"/>
<circle class="disc" r="12"/>
<path class="glyph good" d="M-5 0.5l3.5 3.5l6.5 -8"/>
<path class="glyph wrong" d="M-4 -4l8 8M4 -4l-8 8"/>
<path class="glyph calm" d="M-5 0h10"/>
<path class="glyph unknown" d="M-3.2 -3a3.2 3.2 0 1 1 4.6 2.9q-1.4 0.7 -1.4 2M0 5.8v0.1"/>
<circle class="glyph noPreference" r="3.5"/>
</svg>`;

/** `text` is assigned as text and is never parsed as HTML. */
function appendText(parent: HTMLElement, className: string, text: string): void {
  parent.append(Object.assign(document.createElement("span"), { className, textContent: text, dir: "auto" }));
}

/** `otherCount` is the number of other locations in the same cluster. */
export function createLocationElement(name: string, otherCount: number, isSelected: boolean): HTMLElement {
  const element = Object.assign(document.createElement("div"), { className: "location", innerHTML: LOCATION_SVG });
  element.setAttribute("aria-current", String(isSelected));
  appendText(element, "name", name);
  if (otherCount > 0) appendText(element, "badge", `+${otherCount}`);
  return element;
}

export function createClusterElement(locationCount: number): HTMLElement {
  const element = Object.assign(document.createElement("div"), { className: "cluster" });
  element.setAttribute("aria-label", `${locationCount} places`);
  appendText(element, "count", String(locationCount));
  return element;
}

export function drawWind(element: HTMLElement, label: string, wind: MarkerWind | undefined): void {
  const bearingDeg = wind?.downwindBearingDeg ?? null;
  element.dataset.verdict = wind?.verdict ?? "noPreference";
  element.classList.toggle("hasCone", bearingDeg !== null);
  element.querySelector(".cone")?.setAttribute("transform", `rotate(${bearingDeg ?? 0})`);
  element.setAttribute("aria-label", wind === undefined ? label : `${label}, ${wind.description}`);
}

function areOverlapping(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/** Hides each name that would cover a marker, the selected location's name or a name earlier in `container`. */
export function hideOverlappingNames(container: HTMLElement): void {
  const measureElements = (selector: string): { element: Element; rect: DOMRect }[] =>
    Array.from(container.querySelectorAll(selector), (element) => ({ element, rect: element.getBoundingClientRect() }));

  const occupiedRects = measureElements('.disc, .count, [aria-current="true"] .name').map(({ rect }) => rect);
  for (const { element, rect } of measureElements('[aria-current="false"] .name')) {
    const isOverlapping = occupiedRects.some((occupiedRect) => areOverlapping(occupiedRect, rect));
    element.classList.toggle("isHidden", isOverlapping);
    if (!isOverlapping) occupiedRects.push(rect);
  }
}
