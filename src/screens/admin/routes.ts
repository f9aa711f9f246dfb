import type { StackScreens } from "../../navigation/routes";
import { AdminScreen } from "./AdminScreen";
import { AuditLogScreen } from "./audit/AuditLogScreen";
import { EditDealerScreen, NewDealerScreen } from "./forms/DealerForm";
import { NewOrganizationScreen } from "./forms/OrganizationForm";
import { EditRegionScreen, NewRegionScreen } from "./forms/RegionForm";
import { EditUserScreen, NewUserScreen } from "./forms/UserForm";
import { ImportScreen } from "./import/ImportScreen";
import { DealerListScreen } from "./lists/DealerListScreen";
import { RegionListScreen } from "./lists/RegionListScreen";
import { UserListScreen } from "./lists/UserListScreen";

export type AdminRoutes = {
  Admin: undefined;
  AdminRegions: undefined;
  NewRegion: undefined;
  EditRegion: { regionId: string };
  AdminDealers: undefined;
  NewDealer: undefined;
  EditDealer: { dealerId: string };
  AdminUsers: undefined;
  NewUser: undefined;
  EditUser: { userId: string };
  NewOrganization: undefined;
  Import: undefined;
  AuditLog: undefined;
};

export const adminScreens: StackScreens<AdminRoutes> = {
  Admin: { component: AdminScreen, path: "admin" },
  AdminRegions: { component: RegionListScreen, path: "admin/regions" },
  NewRegion: { component: NewRegionScreen },
  EditRegion: { component: EditRegionScreen, path: "admin/regions/:regionId" },
  AdminDealers: { component: DealerListScreen, path: "admin/dealers" },
  NewDealer: { component: NewDealerScreen },
  EditDealer: { component: EditDealerScreen, path: "admin/dealers/:dealerId" },
  AdminUsers: { component: UserListScreen, path: "admin/users" },
  NewUser: { component: NewUserScreen },
  EditUser: { component: EditUserScreen, path: "admin/users/:userId" },
  NewOrganization: { component: NewOrganizationScreen },
  Import: { component: ImportScreen, path: "admin/import" },
  AuditLog: { component: AuditLogScreen, path: "admin/audit" },
};
