import type { ReactElement } from "react";
import type { PdfViewProps } from "../../src/services/PdfView";

export function BrowserPdfView({ uri }: PdfViewProps): ReactElement {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
