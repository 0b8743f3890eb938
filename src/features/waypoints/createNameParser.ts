import { MAX_NAME_LENGTH, parseLocationName } from "@/features/locations/parseLocationName";
import { truncateMiddle } from "@/utils/truncateText";

/**
 * Returns a function that converts a text of one file to a location name, or to null if it cannot be one. A long text
 * loses its middle, and gets a number if a different text was already shortened to the same name.
 */
export function createNameParser(): (text: string) => string | null {
  const shortNamesByText = new Map<string, string>();
  const useCountsByShortName = new Map<string, number>();

  function createShortName(text: string): string {
    const baseName = truncateMiddle(text, MAX_NAME_LENGTH);
    let useCount = useCountsByShortName.get(baseName) ?? 1;
    let shortName = baseName;
    while (useCountsByShortName.has(shortName)) {
      useCount += 1;
      shortName = truncateMiddle(`${text} (${useCount})`, MAX_NAME_LENGTH);
    }
    useCountsByShortName.set(shortName, 1).set(baseName, useCount);
    return shortName;
  }

  return (text) => {
    const result = parseLocationName(text);
    if (result.ok) return result.name;
    if (result.errorCode !== "nameTooLong") return null;

    const shortName = shortNamesByText.get(text) ?? createShortName(text.replace(/\s+/g, " ").trim());
    shortNamesByText.set(text, shortName);
    const shortResult = parseLocationName(shortName);
    return shortResult.ok ? shortResult.name : null;
  };
}
