const MAX_STEM_LENGTH = 80;

/** Joins `parts` into a name that is valid on every file system and needs no escaping in a URI path. */
export function buildFileName(parts: readonly string[], extension: string): string {
  const words = parts
    .join(" ")
    .split(/[\s!-,./:-@[-^`{-~\x00-\x1f–-]+/)
    .filter(Boolean);
  return `${[...words.join("-")].slice(0, MAX_STEM_LENGTH).join("")}.${extension}`;
}
