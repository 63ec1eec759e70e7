const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** HTML that `html` has already escaped. */
export interface Markup {
  source: string;
}

type Interpolation = Markup | readonly Markup[] | string | number | false | null | undefined;

function convertToSource(value: Interpolation): string {
  if (value === false || value === null || value === undefined) return "";
  if (typeof value !== "object") {
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return "source" in value ? value.source : value.map(convertToSource).join("");
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return {
    source: literals.map((literal, index) => literal + convertToSource(values[index])).join(""),
  };
}
