import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { buildExport } from "../../../test/factories/reports";
import { renderScreen } from "../../../test/render";
import { serveError, serveRoute } from "../../../test/server";
import type { PdfViewProps } from "../../services/PdfView";
import { PdfScreen } from "./PdfScreen";

function FailingPdfView({ uri, onError }: PdfViewProps) {
  return <Text onPress={onError}>{uri}</Text>;
}

function renderViewer(): void {
  const fileStore = { downloadFile: async () => "file:///report.pdf", deleteDownloads: jest.fn() };
  renderScreen(<PdfScreen route={{ params: { exportId: "export-1" } }} />, {
    services: { fileStore, PdfView: FailingPdfView },
  });
}

test("a file that the viewer cannot show can still be shared", async () => {
  serveRoute("get", "/reports/exports/export-1", buildExport());
  renderViewer();

  fireEvent.press(await screen.findByText("file:///report.pdf"));

  expect(screen.getByText("This file cannot be shown here")).toBeVisible();
  expect(screen.getByRole("button", { name: "Share" })).toBeEnabled();
});

test("an expired export says that it no longer exists", async () => {
  serveError("get", "/reports/exports/export-1", 404, { code: "not_found" });

  renderViewer();

  expect(await screen.findByText(/no longer exists/)).toBeVisible();
});
