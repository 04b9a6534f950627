import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Bills: undefined;
  Services: undefined;
  Notices: undefined;
  Profile: undefined;
};

export type TenantStackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  LinkRoom: undefined;
  ChooseRoom: { propertyCode: string };
  AwaitingApproval: undefined;
  PastBills: undefined;
  BillDetail: { billId: string };
  Pay: { billId: string };
  AttachSlip: { billId: string };
  Receipt: { billId: string };
  Usage: { billId: string };
  Repairs: undefined;
  NewRepair: undefined;
  RepairDetail: { repairId: string };
  Packages: undefined;
  Lease: undefined;
  NoticeDetail: { announcementId: string };
  Inbox: undefined;
  /** The profile, for a user who has no room and so no tabs. */
  Account: undefined;
  EditProfile: undefined;
  NotificationSettings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type TenantScreenProps<Name extends keyof TenantStackParams> = NativeStackScreenProps<
  TenantStackParams,
  Name
>;

type TenantNavigation = NativeStackNavigationProp<TenantStackParams>;

export function useTenantNavigation(): TenantNavigation {
  return useNavigation<TenantNavigation>();
}
