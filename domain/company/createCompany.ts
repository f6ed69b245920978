import type { ServerServices } from '@/domain/services/serverServices';
import { syncUserClaims } from '@/domain/triggers/syncUserClaims';
import { createActiveUser } from '@/domain/users/createActiveUser';
import { provisionAccount } from '@/domain/users/provisionAccount';

import type { Company } from './types';

export interface NewCompany {
  name: string;
  timezone: string;
  ownerName: string;
  ownerEmail: string;
}

type CreateCompanyResult =
  | { ok: true; company: Company; isNew: boolean }
  | { ok: false; code: 'email_in_use' };

/**
 * Creates a company and its first owner. When `ownerEmail` already owns a
 * company, it returns that one and changes nothing.
 */
export async function createCompany(
  {
    database,
    accountAdmin,
    createId,
  }: Pick<ServerServices, 'database' | 'accountAdmin' | 'createId'>,
  { name, timezone, ownerName, ownerEmail }: NewCompany
): Promise<CreateCompanyResult> {
  const ownerId = await provisionAccount(
    { database, accountAdmin },
    ownerEmail
  );
  const companyId = createId();

  const result = await database.runTransaction<CreateCompanyResult>(
    async (transaction) => {
      const member = await transaction.get('users', ownerId);
      if (member) {
        const company = await transaction.get('companies', member.company_id);
        return company && member.active && member.role === 'owner'
          ? { ok: true, company, isNew: false }
          : { ok: false, code: 'email_in_use' };
      }

      const company: Company = {
        id: companyId,
        company_id: companyId,
        name,
        timezone,
        yard_address: '',
        yard_lat: null,
        yard_lng: null,
      };
      transaction.set('companies', company);
      transaction.set(
        'users',
        createActiveUser({
          id: ownerId,
          company_id: companyId,
          role: 'owner',
          full_name: ownerName,
          email: ownerEmail,
          phone: '',
        })
      );
      return { ok: true, company, isNew: true };
    }
  );
  // The trigger that sets the claims may not be deployed yet.
  await syncUserClaims({ database, accountAdmin }, ownerId);
  return result;
}
