import { propertySchema, updatePropertySchema } from '@hongdee/contract/schemas/property';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getProperty, updateProperty } from './property.repository';

export function registerPropertyManagementRoutes(app: AppInstance, { database }: ServerContext): void {
  app.get(
    '/management/property',
    {
      config: { access: 'management' },
      schema: { summary: 'Get the property', response: { 200: propertySchema } },
    },
    (request) => getProperty(database, request.property.propertyId),
  );

  app.patch(
    '/management/property',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Update the property',
        body: updatePropertySchema,
        response: { 200: propertySchema },
      },
    },
    async (request) => {
      await updateProperty(database, request.property.propertyId, request.body);
      return getProperty(database, request.property.propertyId);
    },
  );
}
