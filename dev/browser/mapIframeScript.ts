/**
 * Runs inside the map page after its own scripts. It provides the web view's message bridge, and replaces each tile
 * with generated terrain.
 */
export const MAP_IFRAME_SCRIPT = `
window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };
addEventListener("message", (event) => {
  if (event.source === parent) window.eval(event.data);
});

// A held mouse button stands in for a long press.
const LONG_PRESS_MS = 600;
const MAX_LONG_PRESS_DISTANCE_PX = 3;
let press = null;
addEventListener("pointerdown", ({ pointerType, button, target, clientX, clientY }) => {
  if (pointerType !== "mouse" || button !== 0) return;
  const event = new MouseEvent("contextmenu", { bubbles: true, clientX, clientY });
  press = { clientX, clientY, timeoutId: setTimeout(() => target.dispatchEvent(event), LONG_PRESS_MS) };
});
addEventListener("pointermove", ({ clientX, clientY }) => {
  if (press === null) return;
  const distancePx = Math.hypot(clientX - press.clientX, clientY - press.clientY);
  if (distancePx > MAX_LONG_PRESS_DISTANCE_PX) clearTimeout(press.timeoutId);
});
addEventListener("pointerup", () => clearTimeout(press?.timeoutId));

const TILE_SIZE_PX = 256;
const CELL_SIZE_PX = 2;

function getElevation(worldX, worldY, zoom) {
  let elevation = 0;
  for (let octave = Math.max(zoom - 1, 1); octave <= zoom + 3; octave++) {
    const x = worldX * 2 * Math.PI * 2 ** octave + octave;
    const y = worldY * 2 * Math.PI * 2 ** octave * 0.83 + octave * 2;
    elevation += Math.sin(x + Math.sin(y)) * Math.cos(y + Math.cos(x)) * 2 ** (zoom - octave);
  }
  return elevation;
}

function getTerrainColor(elevation) {
  if (elevation < -0.8) return "#aad3df";
  return elevation < 0.7 ? "#f2efe9" : "#add19e";
}

L.TileLayer.include({
  getTileUrl({ x, y, z }) {
    if (!IS_CONNECTED) return "data:,";
    const canvas = Object.assign(document.createElement("canvas"), { width: TILE_SIZE_PX, height: TILE_SIZE_PX });
    const context = canvas.getContext("2d");
    for (let top = 0; top < TILE_SIZE_PX; top += CELL_SIZE_PX) {
      for (let left = 0; left < TILE_SIZE_PX; left += CELL_SIZE_PX) {
        const elevation = getElevation((x + left / TILE_SIZE_PX) / 2 ** z, (y + top / TILE_SIZE_PX) / 2 ** z, z);
        context.fillStyle = getTerrainColor(elevation);
        context.fillRect(left, top, CELL_SIZE_PX, CELL_SIZE_PX);
      }
    }
    context.fillStyle = "#555";
    context.font = "12px sans-serif";
    context.fillText("Sample tile " + [z, x, y].join("/"), 8, 18);
    return canvas.toDataURL();
  },
});
`;
