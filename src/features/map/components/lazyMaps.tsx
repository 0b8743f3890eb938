/* eslint-disable @typescript-eslint/no-require-imports -- A map's modules and its page are evaluated on first render. */
import type { ReactElement } from "react";

import type { MapPickerProps } from "./MapPicker";

export function LazyLocationsMap(): ReactElement {
  const { LocationsMap } = require("./LocationsMap");
  return <LocationsMap />;
}

export function LazyMapPicker(props: MapPickerProps): ReactElement {
  const { MapPicker } = require("./MapPicker");
  return <MapPicker {...props} />;
}
