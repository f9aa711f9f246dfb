import { screen } from "@testing-library/react-native";
import { buildAdminProfile } from "../../../../test/factories/admin";
import { renderScreen } from "../../../../test/render";
import { serveRoute } from "../../../../test/server";
import type { AuditLogEntry, AuditLogPage } from "../../../api/generated";
import { AuditLogScreen } from "./AuditLogScreen";

test.each<[string, AuditLogEntry["values"], AuditLogEntry["values"]]>([
  ["Monthly ad cap: ₺5,000 → ₺7,500.50", { monthlyAdCap: "5000.00" }, { monthlyAdCap: "7500.50" }],
  ["Role: Dealer → HQ manager", { role: "dealer" }, { role: "hq_manager" }],
  ["Active: No → Yes", { active: false }, { active: true }],
  ["Timezone: Istanbul → Berlin", { timezone: "Europe/Istanbul" }, { timezone: "Europe/Berlin" }],
  ["City: İzmir → —", { city: "İzmir" }, { city: null }],
])("a change reads as %s", async (expectedText, previousValues, values) => {
  const entry: AuditLogEntry = {
    id: "entry-1",
    createdAt: "2027-01-10T09:00:00Z",
    actorName: "Selin Aydın",
    action: "dealer_updated",
    subjectName: "Kadıköy Otomotiv",
    previousValues,
    values,
  };
  serveRoute<AuditLogPage>("get", "/audit-entries", { items: [entry], nextCursor: null });

  renderScreen(<AuditLogScreen />, { profile: buildAdminProfile() });

  expect(await screen.findByText(expectedText)).toBeVisible();
});
