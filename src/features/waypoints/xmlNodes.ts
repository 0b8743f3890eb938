// Accessors for the output of fast-xml-parser, in which an element is a string, an object or, if repeated, an array.

export function listChildren(element: unknown, childName: string): unknown[] {
  if (typeof element !== "object" || element === null) return [];
  const children: unknown = Reflect.get(element, childName) ?? [];
  return Array.isArray(children) ? children : [children];
}

export function findChild(element: unknown, childName: string): unknown {
  return listChildren(element, childName)[0];
}

/** Returns the trimmed text of the first child named `childName`. An attribute is a child with the prefix `@_`. */
export function findChildText(element: unknown, childName: string): string | undefined {
  const child = findChild(element, childName);
  const text = typeof child === "string" ? child : findChild(child, "#text");
  return typeof text === "string" ? text.trim() : undefined;
}
