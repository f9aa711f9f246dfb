import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAdminProfile, buildImportPreview } from "../../../../test/factories/admin";
import { renderScreen } from "../../../../test/render";
import { API_URL, serveError, serveRoute } from "../../../../test/server";
import type { ImportCellError, ImportLimits } from "../../../api/generated";
import type { AppServices } from "../../../services/AppServices";
import { ImportScreen } from "./ImportScreen";

async function renderImport(services: Partial<AppServices>) {
  serveRoute<ImportLimits>("get", "/imports/limits", { maxFileMegabytes: 5, maxRowCount: 10_000 });
  renderScreen(<ImportScreen />, { profile: buildAdminProfile(), services });
  await screen.findByText(/up to 5 MB/);
}

async function chooseFile(sizeBytes = 100) {
  const document = { name: "bayiler.csv", sizeBytes, formPart: new Blob(["Bayi;Bölge"]) };
  await renderImport({ documentPicker: { pickDocument: async () => document } });
  fireEvent.press(screen.getByRole("button", { name: "Choose a file" }));
}

test("the template is downloaded with the user's token and shared", async () => {
  const fileStore = { downloadFile: jest.fn(async () => "file:///t"), deleteDownloads: jest.fn() };
  const shareSheet = { shareFile: jest.fn() };
  await renderImport({ fileStore, shareSheet });

  fireEvent.press(screen.getByRole("button", { name: "Download template" }));

  const fileName = "vitrin-dealers.xlsx";
  await waitFor(() =>
    expect(shareSheet.shareFile).toHaveBeenCalledWith("file:///t", "xlsx", fileName),
  );
  expect(fileStore.downloadFile).toHaveBeenCalledWith(`${API_URL}/imports/template`, fileName, {
    Authorization: "Bearer test-token",
  });
});

test("a file above the limit is refused without an upload", async () => {
  const requests = serveRoute("post", "/imports/preview", buildImportPreview());

  await chooseFile(6 * 1024 * 1024);

  expect(await screen.findByText(/larger than 5 MB/)).toBeVisible();
  expect(requests).toEqual([]);
});

test("a CSV that is not UTF-8 names the remedy", async () => {
  const fieldErrors = [{ field: "file", code: "import_not_utf8", params: {} }];
  serveError("post", "/imports/preview", 422, { fieldErrors });

  await chooseFile();

  expect(await screen.findByText(/save it as “CSV UTF-8”/)).toBeVisible();
});

test("an error names its row and column and prevents confirming", async () => {
  const error: ImportCellError = {
    row: 7,
    column: "monthly_ad_cap",
    columnTitle: "Limit",
    columnLetter: "F",
    value: "5.000",
    code: "import_ambiguous_number",
    params: { digits: "5000" },
  };
  serveRoute("post", "/imports/preview", buildImportPreview({ errorCount: 1, errors: [error] }));

  await chooseFile();

  expect(await screen.findByText("Row 7 · Column F · Limit")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Confirm import" })).toBeNull();
});

test("an outdated preview is replaced with a new one", async () => {
  serveRoute("post", "/imports/preview", buildImportPreview());
  serveError("post", "/imports", 409, { code: "import_outdated" });
  await chooseFile();
  const confirmButton = await screen.findByRole("button", { name: "Confirm import" });
  serveRoute("post", "/imports/preview", buildImportPreview({ digest: "digest-2", creations: [] }));

  fireEvent.press(confirmButton);

  expect(await screen.findByText("Already up to date")).toBeVisible();
  expect(screen.getByText(/changed after the preview/)).toBeVisible();
});
