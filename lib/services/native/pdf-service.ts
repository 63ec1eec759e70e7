import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { HtmlDocument, PdfService } from "../files";
import { hasErrorCode } from "./expo-error";
import { withTemporaryFile } from "./temporary-files";

/** In points; expo-print defaults to US Letter. */
const A4_SIZE = { width: 595, height: 842 };
/** The 14 mm of the stylesheet's `@page` rule, in points. iOS ignores that rule. */
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
/** Android's web view otherwise applies the system font size, which would overflow the pages. */
const TEXT_ZOOM_PERCENT = 100;

export async function printPdfFile(uri: string): Promise<void> {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects when the user closes the dialog.
    if (!hasErrorCode(error, "ERR_PRINT_INCOMPLETE")) throw error;
  }
}

function withPdfFile(
  { name, html }: HtmlDocument,
  callback: (uri: string) => Promise<void>,
): Promise<void> {
  return withTemporaryFile(`${name}.pdf`, async (file) => {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE,
      margins: IOS_MARGINS,
      textZoom: TEXT_ZOOM_PERCENT,
    });
    await new File(uri).move(file);
    await callback(file.uri);
  });
}

export const nativePdfService: PdfService = {
  paperFormats: ["a4"],
  print: (document) => withPdfFile(document, printPdfFile),
  share: (document) =>
    withPdfFile(document, (uri) =>
      shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" }),
    ),
  // The web view that renders a PDF cannot load local files, so the font is embedded.
  async getFontUrl(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return `data:font/ttf;base64,${await new File(asset.localUri ?? asset.uri).base64()}`;
  },
};
