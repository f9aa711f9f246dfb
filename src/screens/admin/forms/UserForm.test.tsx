import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAdminProfile, buildAdminUser } from "../../../../test/factories/admin";
import { renderScreen } from "../../../../test/render";
import { serveError, serveRoute } from "../../../../test/server";
import type { OrganizationOverview } from "../../../api/generated";
import { EditUserScreen, NewUserScreen } from "./UserForm";

test("a manager is invited with their regions, in the organization's language", async () => {
  const counts = { regionCount: 2, dealerCount: 0, userCount: 1 };
  serveRoute<OrganizationOverview>("get", "/organizations/current", {
    ...counts,
    defaultLanguage: "tr",
  });
  const requests = serveRoute("post", "/users", buildAdminUser());
  renderScreen(<NewUserScreen />, { profile: buildAdminProfile() });

  fireEvent.changeText(await screen.findByLabelText("Full name"), "Murat Demir");
  fireEvent.changeText(screen.getByLabelText("Email"), "murat@example.com");
  fireEvent.press(screen.getByRole("radio", { name: /HQ manager/ }));
  fireEvent.press(screen.getByRole("button", { name: "Ege" }));
  fireEvent.press(screen.getByRole("button", { name: "Send invitation" }));

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({
    role: "hq_manager",
    regionIds: ["region-2"],
    language: "tr",
  });
});

test("deactivating the last admin explains the refusal", async () => {
  serveRoute("get", "/users/user-3", buildAdminUser());
  serveError("patch", "/users/user-3", 409, { code: "last_admin" });
  renderScreen(<EditUserScreen route={{ params: { userId: "user-3" } }} />, {
    profile: buildAdminProfile(),
  });

  fireEvent(await screen.findByLabelText("Active"), "valueChange", false);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText(/only active admin/)).toBeVisible();
});
