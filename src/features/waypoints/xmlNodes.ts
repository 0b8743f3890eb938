import { decode } from "html-entities";
import { parse, type TNode } from "txml/txml";

import { runOrRejectFile, WaypointFileError } from "./WaypointFileError";

/**
 * After an unclosed `script` or `style` element, txml resumes at index 7 or 8 of its input and never terminates.
 * A closing tag at that index makes it throw instead.
 */
const REWIND_GUARD = `${" ".repeat(8)}</>`;

function isElement(node: TNode | string): node is TNode {
  return typeof node !== "string";
}

export function getLocalName({ tagName }: TNode): string {
  return tagName.slice(tagName.indexOf(":") + 1);
}

/** txml returns a CDATA section as ordinary text, so its ampersands must survive `decodeEntities`. */
function escapeCdataAmpersands(xml: string): string {
  return xml
    .split("]]>")
    .map((part) => part.replace(/<!\[CDATA\[[^]*/, (section) => section.replaceAll("&", "&amp;")))
    .join("]]>");
}

/** Also decodes HTML's entities, such as `&nbsp;`, which exporters write and txml does not decode. */
function decodeEntities(text: string): string {
  return text.includes("&") ? decode(text, { scope: "strict" }) : text;
}

/** Parses the source text of one element. Throws if its tags do not match. */
export function parseElement(elementXml: string): TNode {
  const options = {
    pos: REWIND_GUARD.length,
    // The default list is that of HTML, and includes GPX's `link`.
    selfClosingTags: [],
    // Keeps the space between text and an adjacent CDATA section.
    keepWhitespace: true,
  };
  const xml = REWIND_GUARD + (elementXml.includes("&") ? escapeCdataAmpersands(elementXml) : elementXml);
  const element = runOrRejectFile("xmlMalformed", () => parse(xml, options)).find(isElement);
  if (element === undefined) throw new WaypointFileError("xmlMalformed");
  return element;
}

function listChildren(element: TNode | undefined): TNode[] {
  return element?.children.filter(isElement) ?? [];
}

/** Returns the children by local name. Of several, the first that has the namespace prefix of `element` is kept. */
export function indexChildren(element: TNode | undefined): Map<string, TNode> {
  const prefix = element === undefined ? "" : getPrefix(element);
  const children = new Map<string, TNode>();
  for (const child of listChildren(element)) {
    const localName = getLocalName(child);
    if (children.get(localName)?.tagName !== prefix + localName) children.set(localName, child);
  }
  return children;
}

export function listDescendants(element: TNode | undefined): TNode[] {
  return listChildren(element).flatMap((child) => [child, ...listDescendants(child)]);
}

/** Returns the trimmed text that is directly inside `element`. */
export function getText(element: TNode | undefined): string | undefined {
  const text = element?.children.filter((child) => !isElement(child)).join("");
  return text && decodeEntities(text).trim();
}

/** Returns the namespace prefix with its colon, or "". */
function getPrefix({ tagName }: TNode): string {
  return tagName.slice(0, tagName.indexOf(":") + 1);
}

/** Returns the trimmed value. An attribute whose prefix is not that of `element` is a different attribute. */
export function getAttribute(element: TNode, name: string): string | undefined {
  const value = element.attributes[name] ?? element.attributes[getPrefix(element) + name] ?? undefined;
  return value && decodeEntities(value).trim();
}
