// Patterns that find a control by its accessible label, in Jest and in Chromium.

function escapePattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** A string matches a whole label, or the title of a row whose label continues with a description. */
export function createLabelPattern(label: string | RegExp): RegExp {
  return typeof label === 'string' ? new RegExp(`^${escapePattern(label)}($|\\. )`) : label;
}

export function createMaterialRowPattern(materialName: string): RegExp {
  return new RegExp(`^${escapePattern(materialName)}, C:N`);
}
