import { parser as createParser } from "sax";

import { forEachSlice } from "@/lib/async/slices";

const CHARACTERS_PER_SLICE = 4000;

/** Attributes and child elements by name, without namespace prefixes. */
type Fields = Record<string, unknown>;

interface OpenElement {
  fields: Fields;
  text: string;
  parent: OpenElement | null;
}

/** For each tag name that can repeat, the function that converts one such element. */
type ItemConverters = ReadonlyMap<string, (element: unknown) => unknown>;

/**
 * Reads `xml` into nested objects, without blocking the event loop. An element with neither
 * attributes nor children is its text, and one that is never closed is left out.
 */
export async function readXmlTree(xml: string, itemConverters: ItemConverters): Promise<Fields> {
  const root: OpenElement = { fields: {}, text: "", parent: null };
  let current = root;
  const parser = createParser(true);

  // Route planners write names with a bare "&", which the parser keeps as text once it resumes.
  parser.onerror = () => parser.resume();
  parser.onopentag = ({ attributes }) => {
    current = { fields: { ...attributes }, text: "", parent: current };
  };
  parser.ontext = parser.oncdata = (text) => {
    current.text += text;
  };
  parser.onclosetag = (qualifiedName) => {
    const { fields, text, parent } = current;
    const name = qualifiedName.slice(qualifiedName.indexOf(":") + 1);
    const element = Object.keys(fields).length > 0 ? fields : text.trim();
    current = parent ?? root;

    const convertItem = itemConverters.get(name);
    const siblings = current.fields[name];
    if (!convertItem) current.fields[name] = element;
    else if (Array.isArray(siblings)) siblings.push(convertItem(element));
    else current.fields[name] = [convertItem(element)];
  };

  await forEachSlice(xml.length, CHARACTERS_PER_SLICE, (startIndex, endIndex) =>
    parser.write(xml.slice(startIndex, endIndex)),
  );
  return root.fields;
}
