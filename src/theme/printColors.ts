/** Printed tables are black on white in every theme. */
export const PRINT_COLORS = { text: "#000000", background: "#FFFFFF", border: "#B8B8B8", shadedRow: "#EDEDED" };
