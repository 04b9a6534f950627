import type { AccountTables } from './accounts';
import type { AnnouncementTables } from './announcements';
import type { BillTables } from './bills';
import type { EmailTables } from './emails';
import type { LeaseTables } from './leases';
import type { MediaTables } from './media';
import type { NotificationTables } from './notifications';
import type { PackageTables } from './packages';
import type { PropertyTables } from './properties';
import type { RepairTables } from './repairs';

export interface Tables
  extends
    AccountTables,
    PropertyTables,
    MediaTables,
    BillTables,
    NotificationTables,
    EmailTables,
    RepairTables,
    PackageTables,
    AnnouncementTables,
    LeaseTables {}
