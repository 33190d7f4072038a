import { getPaperSize } from '@/lib/print/paper';
import { createRecipeHtml } from '@/lib/print/recipeHtml';
import { createRecipeCsv } from '@/lib/recipeCsv';
import { createRecipeReport } from '@/lib/recipeReport';
import type { Recipe } from '@/lib/schemas';
import { useServices } from '@/services/ServicesContext';
import type { ExportFile, PrintDocument } from '@/services/types';
import { useAppSelector, useFormatter } from '@/state/hooks';
import { selectMaterialsById } from '@/state/selectors';

export type RecipeFormat = 'pdf' | 'csv';

interface RecipeOutput {
  createDocument: () => PrintDocument;
  createFile: (format: RecipeFormat, fileName: string) => ExportFile;
}

/** Returns functions, so nothing is generated until the user prints or exports. */
export function useRecipeOutput(recipe: Recipe): RecipeOutput {
  const { languageTag, regionCode } = useServices().locale;
  const formatter = useFormatter();
  const materialsById = useAppSelector(selectMaterialsById);

  function createDocument(): PrintDocument {
    const paperSize = getPaperSize(regionCode);
    const report = createRecipeReport(recipe, materialsById);
    return { html: createRecipeHtml(report, { formatter, languageTag, paperSize }), paperSize };
  }

  function createFile(format: RecipeFormat, fileName: string): ExportFile {
    return format === 'pdf'
      ? { format, fileName, document: createDocument() }
      : { format, fileName, text: createRecipeCsv(createRecipeReport(recipe, materialsById)) };
  }

  return { createDocument, createFile };
}
