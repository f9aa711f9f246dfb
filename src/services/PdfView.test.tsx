import { render } from "@testing-library/react-native";
import Pdf from "react-native-pdf";
import { NativePdfView } from "./PdfView";

jest.mock("react-native-pdf", () => ({ __esModule: true, default: jest.fn(() => null) }));

test("the viewer receives the local file and the error handler", () => {
  const onError = jest.fn();

  render(<NativePdfView uri="file:///report.pdf" onError={onError} />);

  expect(jest.mocked(Pdf).mock.calls[0]?.[0]).toMatchObject({
    source: { uri: "file:///report.pdf" },
    trustAllCerts: false,
    onError,
  });
});
