import type { AccountTables } from './accounts';
import type { BillTables } from './bills';
import type { EmailTables } from './emails';
import type { MediaTables } from './media';
import type { NotificationTables } from './notifications';
import type { PropertyTables } from './properties';

export interface Tables
  extends AccountTables, PropertyTables, MediaTables, BillTables, NotificationTables, EmailTables {}
