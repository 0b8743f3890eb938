@import "leaflet/dist/leaflet.css";

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#map {
  background: var(--backgroundColor, transparent);
  outline: none;
  font:
    700 var(--fontSize) / 1.25 system-ui,
    sans-serif;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

#map::after {
  content: "";
  position: absolute;
  z-index: 1000;
  width: 100%;
  height: 100%;
  background: var(--tileTint, transparent);
  mix-blend-mode: multiply;
  pointer-events: none;
}

.leaflet-tile-pane {
  filter: var(--tileFilter);
}

.pin path {
  fill: var(--accentColor);
  stroke: var(--backgroundColor);
  stroke-width: 2;
}

.pin circle {
  fill: var(--backgroundColor);
}

.location,
.cluster {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  height: 100%;
  color: var(--accentColor);
}

/* A cone or a name must not receive a tap that is meant for a neighbouring marker. */
.location * {
  pointer-events: none;
}

.location svg {
  /* Leaflet gives every svg a z-index of 200, which would draw the cone over the name. */
  z-index: auto;
  width: 100%;
  height: 100%;
  overflow: visible;
}

.location:not([data-verdict="noPreference"]) {
  color: var(--secondaryColor);
}

.location[data-verdict="good"] {
  color: var(--windColor);
}

.cone,
.halo,
.glyph {
  display: none;
}

.hasCone .cone,
[aria-current="true"] .halo,
[data-verdict="good"] .good,
[data-verdict="wrong"] .wrong,
[data-verdict="calm"] .calm,
[data-verdict="unknown"] .unknown,
[data-verdict="noPreference"] .noPreference {
  display: inline;
}

.cone {
  fill: currentColor;
  fill-opacity: 0.24;
  stroke: currentColor;
  stroke-width: 1.25;
}

[data-verdict="wrong"] .cone {
  fill-opacity: 0.14;
  stroke-dasharray: 4 4;
}

.halo,
.disc {
  fill: var(--backgroundColor);
  stroke: currentColor;
  stroke-width: 2;
}

.halo {
  stroke: var(--selectionColor);
  stroke-width: 2.5;
}

[data-verdict="good"] .disc {
  fill: currentColor;
}

.glyph {
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.glyph.good {
  stroke: var(--backgroundColor);
  stroke-width: 2.5;
}

.glyph.noPreference {
  fill: currentColor;
}

.name,
.badge,
.count {
  box-sizing: border-box;
  background: var(--backgroundColor);
  color: var(--textColor);
  text-align: center;
}

.name {
  position: absolute;
  top: 44px;
  left: 50%;
  transform: translateX(-50%);
  width: max-content;
  max-width: 15em;
  padding: 1px 6px;
  border-radius: 8px;
  overflow-wrap: break-word;
}

.name.isHidden {
  visibility: hidden;
}

.badge {
  position: absolute;
  z-index: 1;
  bottom: 28px;
  left: 32px;
  padding: 0 4px;
  border: 1px solid var(--accentColor);
  border-radius: 1em;
}

.count {
  flex: none;
  width: 3em;
  height: 3em;
  border-radius: 50%;
  box-shadow: inset 0 0 0 2px var(--accentColor);
  line-height: 3em;
}
