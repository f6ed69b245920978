import type { DocumentLists } from '@/domain/database/collections';

const SURNAME_SUFFIX = '-Featherstonehaugh de la Montaña III';

/** Returns `documents` with every name and address too long for one line. */
export function lengthenNames(documents: DocumentLists): DocumentLists {
  return {
    ...documents,
    bookings: documents.bookings?.map((booking) => ({
      ...booking,
      guest_name: booking.guest_name + SURNAME_SUFFIX,
      address: `${booking.address} Northeast Extension, Building 14, Penthouse B`,
      town: `${booking.town}-by-the-Intracoastal Waterway`,
    })),
    companies: documents.companies?.map((company) => ({
      ...company,
      name: `${company.name} and Beach Equipment of the Lower Cape Fear`,
    })),
    trucks: documents.trucks?.map((truck) => ({
      ...truck,
      name: `${truck.name} with the long gooseneck trailer`,
    })),
    users: documents.users?.map((user) => ({
      ...user,
      full_name: user.full_name + SURNAME_SUFFIX,
    })),
  };
}
