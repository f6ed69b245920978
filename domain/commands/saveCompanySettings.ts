import {
  type CompanySettings,
  companySettingsSchema,
} from '@/domain/company/companySettingsSchema';
import type { Company } from '@/domain/company/types';
import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';

async function locateYard(
  { company, geocoder }: CommandContext,
  address: string
): Promise<Pick<Company, 'yard_lat' | 'yard_lng'>> {
  if (address === company.yard_address && company.yard_lat !== null) {
    return { yard_lat: company.yard_lat, yard_lng: company.yard_lng };
  }
  const position = address ? await geocoder.geocodeAddress(address) : null;
  return { yard_lat: position?.lat ?? null, yard_lng: position?.lng ?? null };
}

/** Changes the company's name, time zone and yard. A yard that cannot be geocoded is saved without coordinates. */
async function saveCompanySettings(
  context: CommandContext,
  { name, timezone, yard_address }: CompanySettings
): Promise<{ ok: true; has_coordinates: boolean }> {
  const position = await locateYard(context, yard_address);
  await context.database.runTransaction(async (transaction) =>
    transaction.update('companies', context.company.id, {
      name,
      timezone,
      yard_address,
      ...position,
    })
  );
  return { ok: true, has_coordinates: position.yard_lat !== null };
}

export const saveCompanySettingsCommand = defineCommand({
  roles: ['owner'],
  schema: companySettingsSchema,
  handler: saveCompanySettings,
});
