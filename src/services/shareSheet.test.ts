import { shareAsync } from "expo-sharing";
import { nativeShareSheet } from "./shareSheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("a workbook is shared with the types that Excel opens", async () => {
  await nativeShareSheet.shareFile("file:///report.xlsx", "xlsx", "report.xlsx");

  expect(shareAsync).toHaveBeenCalledWith("file:///report.xlsx", {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    UTI: "org.openxmlformats.spreadsheetml.sheet",
    dialogTitle: "report.xlsx",
  });
});

test("a failure of the share sheet rejects", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Sharing is unavailable"));

  await expect(nativeShareSheet.shareFile("file:///a.pdf", "pdf", "a.pdf")).rejects.toThrow(
    "Sharing is unavailable",
  );
});
