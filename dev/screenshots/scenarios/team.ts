import type { Page } from '@playwright/test';

import { openScreen } from '@/dev/browser/openScreen';
import { setSignal } from '@/dev/browser/setSignal';
import { submitMemberForm } from '@/dev/browser/submitMemberForm';
import { tapButtons } from '@/dev/browser/tapButtons';
import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';

import { buildLoadScenarios } from '../buildLoadScenarios';
import { buildScreenLoadScenarios } from '../screenSteps';
import type { ScreenshotScenario } from '../types';

const deactivateIdleDriver: ScreenshotScenario['replaceDocuments'] = ({
  users,
}) => ({
  users: users.map((user) => ({
    ...user,
    active: user.id !== SAMPLE_USER_IDS.idleDriver,
  })),
});

const addPendingVideos: ScreenshotScenario['replaceDocuments'] = ({
  videos,
}) => ({
  videos: videos.slice(0, 2).map((video) => ({
    ...video,
    user_id: SAMPLE_USER_IDS.driver,
    state: 'queued',
  })),
});

/** Opens the Team tab, then taps the button with each of `buttonNames`. */
async function openTeam(page: Page, ...buttonNames: string[]): Promise<void> {
  await page.getByRole('tab', { name: 'Team' }).tap();
  await tapButtons(page, ...buttonNames);
}

const ownerScenarios: ScreenshotScenario[] = [
  {
    name: 'list',
    hasSmallVariant: true,
    replaceDocuments: addPendingVideos,
    prepareScreen: openTeam,
  },
  { name: 'list-office', user: 'office', prepareScreen: openTeam },
  {
    name: 'list-end',
    replaceDocuments: deactivateIdleDriver,
    async prepareScreen(page) {
      await openTeam(page);
      await page
        .getByText('Sam Ortiz')
        .evaluate((element) => element.scrollIntoView());
    },
  },
  {
    name: 'offline',
    async prepareScreen(page) {
      await openTeam(page);
      await page.getByText('Kim Tran').waitFor();
      await setSignal(page, false);
    },
  },
  {
    name: 'no-results',
    async prepareScreen(page) {
      await openTeam(page);
      await page.getByPlaceholder('Name or role').fill('Quentin');
    },
  },
  {
    name: 'no-drivers',
    company: 'empty',
    replaceDocuments: ({ users }) => ({
      users: users.filter((user) => user.role !== 'driver'),
    }),
    prepareScreen: openTeam,
  },
  {
    name: 'member',
    hasSmallVariant: true,
    prepareScreen: (page) => openTeam(page, 'Marcus Reed'),
  },
  {
    name: 'member-office',
    user: 'office',
    prepareScreen: (page) =>
      openScreen(page, 'MemberDetail', { userId: SAMPLE_USER_IDS.idleDriver }),
  },
  {
    name: 'member-last-owner',
    prepareScreen: (page) => openTeam(page, 'June Avery'),
  },
  {
    name: 'member-deactivated',
    replaceDocuments: deactivateIdleDriver,
    prepareScreen: (page) => openTeam(page, 'Sam Ortiz'),
  },
  {
    name: 'member-missing',
    prepareScreen: (page) =>
      openScreen(page, 'MemberDetail', { userId: 'unknown' }),
  },
  {
    name: 'deactivate',
    hasSmallVariant: true,
    replaceDocuments: addPendingVideos,
    prepareScreen: (page) => openTeam(page, 'Marcus Reed', 'Deactivate'),
  },
  {
    name: 'add',
    hasSmallVariant: true,
    prepareScreen: (page) => openTeam(page, 'Add member'),
  },
  {
    name: 'add-errors',
    prepareScreen: (page) => openTeam(page, 'Add member', 'Add and send email'),
  },
  {
    name: 'add-existing',
    replaceDocuments: deactivateIdleDriver,
    async prepareScreen(page) {
      await openTeam(page, 'Add member');
      await submitMemberForm(page, 'Sam Ortiz', 'sam@saltmarsh.example');
      await page.getByText('View member').waitFor();
    },
  },
  {
    name: 'add-offline',
    async prepareScreen(page) {
      await openTeam(page, 'Add member');
      await setSignal(page, false);
      await submitMemberForm(page, 'Theo Banks', 'theo@saltmarsh.example');
    },
  },
  {
    name: 'added',
    async prepareScreen(page) {
      await openTeam(page, 'Add member');
      await submitMemberForm(page, 'Ada Banks', 'ada@saltmarsh.example');
      await page.getByText('Ada Banks added').waitFor();
    },
  },
  {
    name: 'add-denied',
    user: 'office',
    prepareScreen: (page) => openScreen(page, 'MemberForm'),
  },
  {
    name: 'edit-last-owner',
    prepareScreen: (page) => openTeam(page, 'June Avery', 'Edit member'),
  },
  {
    name: 'role-change',
    async prepareScreen(page) {
      await openTeam(page, 'Kim Tran', 'Edit member');
      await page.getByRole('radio', { name: /^Office/ }).tap();
      await tapButtons(page, 'Save');
    },
  },
  {
    name: 'edit-profile',
    hasSmallVariant: true,
    user: 'driver',
    prepareScreen: (page) => openScreen(page, 'EditProfile'),
  },
  ...buildLoadScenarios(openTeam),
  ...buildScreenLoadScenarios('member', 'MemberDetail', {
    userId: SAMPLE_USER_IDS.driver,
  }),
];

export const scenarios = ownerScenarios.map((scenario): ScreenshotScenario => ({
  user: 'owner',
  ...scenario,
}));
