export { MAX_TEXT_LENGTH, parseCoordinates as parsePosition } from "./parseCoordinates";
