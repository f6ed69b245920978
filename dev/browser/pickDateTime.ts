import type { Page } from '@playwright/test';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parse } from 'date-fns/parse';

import { toLocalDate } from '@/domain/time/calendarDates';
import { formatCalendarDate } from '@/domain/time/formatDates';
import type { CalendarDate, TimeOfDay } from '@/domain/time/types';

import { tapButton } from './tapButtons';

/** Opens the date field called `fieldName` and confirms `date`. */
export async function pickDate(
  page: Page,
  fieldName: RegExp,
  date: CalendarDate
): Promise<void> {
  await tapButton(page, fieldName);
  const monthText = await page.getByTestId('calendar-month').innerText();
  const monthOffset = differenceInCalendarMonths(
    toLocalDate(date),
    parse(monthText, 'MMMM yyyy', new Date())
  );
  for (let index = 0; index < Math.abs(monthOffset); index += 1) {
    await tapButton(page, monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  await tapButton(page, formatCalendarDate(date, 'withYear'));
  await tapButton(page, 'Done');
  await page.getByTestId('calendar-month').waitFor({ state: 'detached' });
}

/** Opens the time field called `fieldName` and confirms `time`. */
export async function pickTime(
  page: Page,
  fieldName: RegExp,
  time: TimeOfDay
): Promise<void> {
  await tapButton(page, fieldName);
  await page.getByLabel('Time of day').fill(time);
  await tapButton(page, 'Done');
  await page.getByLabel('Time of day').waitFor({ state: 'detached' });
}
