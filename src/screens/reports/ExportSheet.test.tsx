import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildExport, buildReport } from "../../../test/factories/reports";
import { renderScreen, setOnline } from "../../../test/render";
import { API_URL, serveRoute } from "../../../test/server";
import type { ExportDetail } from "../../api/generated";
import { ExportSheet } from "./ExportSheet";

const queuedExport = buildExport({ status: "queued", progressPercentage: 0, fileUrl: null });

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole("button", { name }));

function renderSheet(detail: ExportDetail) {
  const requests = serveRoute("post", "/reports/exports", queuedExport);
  serveRoute("get", "/reports/exports/export-1", detail);
  const downloadFile = jest.fn().mockResolvedValue("file:///report.pdf");
  const shareFile = jest.fn().mockResolvedValue(undefined);
  renderScreen(
    <ExportSheet
      isOpen
      scope={{ regionId: "region-1" }}
      report={buildReport()}
      onClose={jest.fn()}
    />,
    {
      services: {
        fileStore: { downloadFile, deleteDownloads: jest.fn() },
        shareSheet: { shareFile },
      },
    },
  );
  return { requests, downloadFile, shareFile };
}

test("the export requests the scope and the dates on screen", async () => {
  const { requests } = renderSheet(buildExport());

  await pressButton("Create file");

  await screen.findByText("Your file is ready");
  expect(requests[0]?.body).toMatchObject({
    report: { regionId: "region-1", startDate: "2026-12-14", endDate: "2027-01-12" },
  });
});

test("a queued export shows its progress", async () => {
  renderSheet({ ...queuedExport, progressPercentage: 60 });

  await pressButton("Create file");

  await waitFor(() =>
    expect(screen.getByRole("progressbar", { name: /Preparing/ })).toHaveAccessibilityValue({
      now: 60,
    }),
  );
});

test("a ready file is downloaded with the token and shared", async () => {
  const { downloadFile, shareFile } = renderSheet(buildExport());

  await pressButton("Create file");
  await pressButton("Share");

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith("file:///report.pdf", "pdf", "report.pdf"),
  );
  expect(downloadFile).toHaveBeenCalledWith(
    `${API_URL}/reports/exports/export-1/file`,
    "report.pdf",
    { Authorization: "Bearer test-token" },
  );
});

test("a failed export offers Retry", async () => {
  renderSheet({ ...queuedExport, status: "failed" });

  await pressButton("Create file");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeEnabled();
});

test("exporting is disabled offline", async () => {
  renderSheet(buildExport());

  setOnline(false);

  expect(await screen.findByRole("button", { name: "Create file" })).toBeDisabled();
});
