import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ErrorBoundary } from "./ErrorBoundary";

test("Restart mounts the app again after a crash", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const renderContent = jest.fn(() => {
    throw new Error("Render failed");
  });
  const Content = () => renderContent();
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  renderContent.mockReturnValue(<Text>Home</Text>);

  fireEvent.press(screen.getByRole("button", { name: "Restart" }));

  expect(screen.getByText("Home")).toBeVisible();
});
