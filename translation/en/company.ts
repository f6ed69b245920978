export const company = {
  name: 'Company name',
  timeZone: 'Time zone',
  timeZoneHint:
    'It’s {{time}} there. Routes and timesheets use this time on every phone.',
  timeZoneChange:
    'Booked dates and windows stay as written. Past shifts will show in the new time zone.',
  timeZoneSearch: 'Search time zones',
  timeZoneSuffixes: 'standard daylight time',
  otherTimeZone:
    'Somewhere else? Search for its full name, like Europe/Lisbon.',
  yard: 'Yard address (optional)',
  yardPlaceholder: 'Street and town',
  yardHint: 'Carts show here on the map after pickup.',
  yardNotFound: 'The yard isn’t on the map. Check the street and town.',
  saved: 'Company settings saved',
  timeZones: {
    eastern: { name: 'Eastern', hint: 'The Carolinas, Florida' },
    central: { name: 'Central', hint: 'Texas, Florida Panhandle' },
    mountain: { name: 'Mountain', hint: 'Colorado, Utah, New Mexico' },
    arizona: { name: 'Arizona', hint: 'No daylight saving time' },
    pacific: { name: 'Pacific', hint: 'California, Nevada, Oregon' },
    alaska: { name: 'Alaska', hint: 'Anchorage, Juneau' },
    hawaii: { name: 'Hawaii', hint: 'Honolulu, Maui' },
    puertoRico: { name: 'Puerto Rico', hint: 'San Juan, the Virgin Islands' },
    atlantic: { name: 'Atlantic', hint: 'Nova Scotia, Bermuda' },
    cancun: { name: 'Cancún', hint: 'Isla Mujeres, Cozumel, Jamaica' },
    centralAmerica: {
      name: 'Central America',
      hint: 'Belize, Costa Rica, Honduras',
    },
  },
} as const;
