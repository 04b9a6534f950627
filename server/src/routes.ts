import { registerBillManagementRoutes } from './bills/bill.management-routes';
import { registerBillRoutes } from './bills/bill.routes';
import type { ServerContext } from './context';
import { registerEventManagementRoutes } from './events/event.management-routes';
import type { AppInstance } from './http/app-instance';
import { registerHealthRoutes } from './http/health.routes';
import { registerMediaRoutes } from './media/media.routes';
import { registerPropertyManagementRoutes } from './properties/property.management-routes';
import { registerPropertyRoutes } from './properties/property.routes';
import { registerReceiptManagementRoutes } from './receipts/receipt.management-routes';
import { registerReceiptRoutes } from './receipts/receipt.routes';
import { registerRoomManagementRoutes } from './rooms/room.management-routes';
import { registerSlipManagementRoutes } from './slips/slip.management-routes';
import { registerSlipRoutes } from './slips/slip.routes';
import { registerTenancyManagementRoutes } from './tenancies/tenancy.management-routes';
import { registerTenancyRoutes } from './tenancies/tenancy.routes';

export function registerRoutes(app: AppInstance, context: ServerContext): void {
  registerHealthRoutes(app, context);
  registerPropertyRoutes(app, context);
  registerTenancyRoutes(app, context);
  registerBillRoutes(app, context);
  registerSlipRoutes(app, context);
  registerReceiptRoutes(app, context);
  registerMediaRoutes(app, context);

  registerPropertyManagementRoutes(app, context);
  registerRoomManagementRoutes(app, context);
  registerTenancyManagementRoutes(app, context);
  registerBillManagementRoutes(app, context);
  registerSlipManagementRoutes(app, context);
  registerReceiptManagementRoutes(app, context);
  registerEventManagementRoutes(app, context);
}
