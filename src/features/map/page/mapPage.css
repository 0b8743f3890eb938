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
  -webkit-touch-callout: none;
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
  fill: var(--pinColor);
  stroke: var(--backgroundColor);
  stroke-width: 2;
}

.pin circle {
  fill: var(--backgroundColor);
}
