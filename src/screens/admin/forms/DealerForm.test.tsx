import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAdminDealer, buildAdminProfile } from "../../../../test/factories/admin";
import { renderScreen, setOnline } from "../../../../test/render";
import { serveError, serveRoute } from "../../../../test/server";
import { i18n } from "../../../i18n";
import type { LocationResult } from "../../../services/locationProvider";
import { EditDealerScreen, NewDealerScreen } from "./DealerForm";

const ANKARA: LocationResult = { status: "found", latitude: 39.920812, longitude: 32.8541 };

function renderNewDealer(getCurrentLocation: () => Promise<LocationResult>) {
  const LocationMap = jest.fn(() => null);
  const services = { LocationMap, locationProvider: { getCurrentLocation } };
  renderScreen(<NewDealerScreen />, { profile: buildAdminProfile(), services });
  return LocationMap;
}

async function renderExistingDealer() {
  serveRoute("get", "/dealers/dealer-1", buildAdminDealer());
  const result = renderScreen(<EditDealerScreen route={{ params: { dealerId: "dealer-1" } }} />, {
    profile: buildAdminProfile(),
    services: { LocationMap: () => null },
  });
  await screen.findByDisplayValue("Kadıköy Otomotiv");
  return result;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

test("a new dealer starts at the phone's location, shown on the map", async () => {
  const LocationMap = renderNewDealer(async () => ANKARA);

  await screen.findByDisplayValue("32.85410");

  expect(LocationMap).toHaveBeenLastCalledWith(
    expect.objectContaining({ latitude: 39.92081, longitude: 32.8541 }),
    undefined,
  );
});

test("a late location does not replace typed coordinates", async () => {
  let resolveLocation: (result: LocationResult) => void;
  renderNewDealer(() => new Promise((resolve) => (resolveLocation = resolve)));
  await screen.findByRole("button", { name: "Use my location", busy: true });
  fireEvent.changeText(screen.getByLabelText("Latitude"), "41");

  await act(async () => resolveLocation(ANKARA));

  await screen.findByRole("button", { name: "Use my location", busy: false });
  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("41");
});

test("a denied location permission links to the system settings", async () => {
  renderNewDealer(async () => ({ status: "denied" }));

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeVisible();
});

test("a Turkish amount is sent as a decimal string with the version", async () => {
  await i18n.changeLanguage("tr");
  const requests = serveRoute("patch", "/dealers/dealer-1", buildAdminDealer());
  await renderExistingDealer();

  fireEvent.changeText(screen.getByLabelText("Aylık reklam limiti"), "1.250,50");
  pressButton("Kaydet");

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0]?.body).toMatchObject({ monthlyAdCap: "1250.50", phone: null, version: 3 });
});

test("the server's field error appears and the input is kept", async () => {
  const fieldErrors = [{ field: "website", code: "invalid_website", params: {} }];
  serveError("patch", "/dealers/dealer-1", 422, { fieldErrors });
  await renderExistingDealer();

  fireEvent.changeText(screen.getByLabelText("Website (optional)"), "kadikoy");
  pressButton("Save");

  expect(await screen.findByText("Enter an address such as www.example.com.")).toBeVisible();
  expect(screen.getByLabelText("Website (optional)")).toHaveDisplayValue("kadikoy");
});

test("a colleague's change is merged without losing typed text", async () => {
  const { queryClient } = await renderExistingDealer();
  fireEvent.changeText(screen.getByLabelText("Dealer name"), "Moda Otomotiv");

  serveRoute("get", "/dealers/dealer-1", buildAdminDealer({ monthlyAdCap: "500.00", version: 4 }));
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByDisplayValue("500")).toBeVisible();
  expect(screen.getByLabelText("Dealer name")).toHaveDisplayValue("Moda Otomotiv");
});

test("deleting asks first and names the consequences", async () => {
  const requests = serveRoute("delete", "/dealers/dealer-1");
  await renderExistingDealer();

  pressButton("Delete dealer");

  expect(await screen.findByText(/Its ads end/)).toBeVisible();
  expect(requests).toEqual([]);
});

test("saving and deleting are disabled offline", async () => {
  await renderExistingDealer();

  setOnline(false);

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Delete dealer" })).toBeDisabled();
});
