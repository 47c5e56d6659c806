/** Lower-cases `text` and removes its accents, so "skoda" matches "Škoda". */
export function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

export function matchesSearch(
  searchText: string,
  fields: readonly (string | null | undefined)[],
): boolean {
  const normalizedSearch = normalizeText(searchText);
  return normalizedSearch === "" || normalizeText(fields.join(" ")).includes(normalizedSearch);
}
