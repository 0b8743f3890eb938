// Distances in dp. The first gesture to activate cancels the others, so a horizontal drag that starts on the timeline
// scrubs and never swipes. A vertical drag fails both gestures, and the screen scrolls.
export const SCRUB_ACTIVATION_RANGE_X: [number, number] = [-5, 5];
export const SWIPE_ACTIVATION_RANGE_X: [number, number] = [-20, 20];
export const FAILURE_RANGE_Y: [number, number] = [-12, 12];
