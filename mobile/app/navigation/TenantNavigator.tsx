import type { TenancyStatus } from '@hongdee/contract/schemas/tenancy';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BillDetailScreen } from '@/app/bills/bill-detail';
import { PastBillsScreen } from '@/app/bills/past-bills';
import { LeaseScreen } from '@/app/lease/lease';
import { NoticeDetailScreen } from '@/app/notices/notice-detail';
import { InboxScreen } from '@/app/notifications/inbox';
import { PackagesScreen } from '@/app/packages/packages';
import { PayScreen } from '@/app/payments/pay';
import { AccountScreen } from '@/app/profile/account';
import { ChangePasswordScreen } from '@/app/profile/change-password';
import { DeleteAccountScreen } from '@/app/profile/delete-account';
import { EditProfileScreen } from '@/app/profile/edit-profile';
import { NotificationSettingsScreen } from '@/app/profile/notification-settings';
import { ReceiptScreen } from '@/app/receipts/receipt';
import { NewRepairScreen } from '@/app/repairs/new-repair';
import { RepairDetailScreen } from '@/app/repairs/repair-detail';
import { RepairsScreen } from '@/app/repairs/repairs';
import { AttachSlipScreen } from '@/app/slips/attach-slip';
import { AwaitingApprovalScreen } from '@/app/tenancy/awaiting-approval';
import { ChooseRoomScreen } from '@/app/tenancy/choose-room';
import { LinkRoomScreen } from '@/app/tenancy/link-room';
import { UsageScreen } from '@/app/usage/usage';

import { HomeTabs } from './HomeTabs';
import type { TenantStackParams } from './routes';

const Stack = createNativeStackNavigator<TenantStackParams>();

/** A change of `tenancyStatus` removes the open screens and opens the first screen of the new status. */
export function TenantNavigator({
  tenancyStatus,
}: {
  tenancyStatus: TenancyStatus | undefined;
}): ReactElement {
  const hasRoom = tenancyStatus === 'approved';
  const isPending = tenancyStatus === 'pending';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={tenancyStatus ?? 'none'}>
        {(isPending || tenancyStatus === 'rejected') && (
          <Stack.Screen name="AwaitingApproval" component={AwaitingApprovalScreen} />
        )}
        {!hasRoom && !isPending && (
          <>
            <Stack.Screen name="LinkRoom" component={LinkRoomScreen} />
            <Stack.Screen name="ChooseRoom" component={ChooseRoomScreen} />
            <Stack.Screen name="PastBills" component={PastBillsScreen} />
          </>
        )}
        {hasRoom && (
          <>
            <Stack.Screen name="Home" component={HomeTabs} />
            <Stack.Screen name="Pay" component={PayScreen} />
            <Stack.Screen name="AttachSlip" component={AttachSlipScreen} />
            <Stack.Screen name="Repairs" component={RepairsScreen} />
            <Stack.Screen name="NewRepair" component={NewRepairScreen} />
            <Stack.Screen name="RepairDetail" component={RepairDetailScreen} />
            <Stack.Screen name="Packages" component={PackagesScreen} />
            <Stack.Screen name="Lease" component={LeaseScreen} />
            <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
            <Stack.Screen name="Inbox" component={InboxScreen} />
          </>
        )}
        <Stack.Screen name="BillDetail" component={BillDetailScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="Usage" component={UsageScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
