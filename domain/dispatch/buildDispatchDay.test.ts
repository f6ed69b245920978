import { indexById } from '@/domain/database/mergeDocuments';
import {
  NOW,
  TODAY,
  buildAssignedStop,
  buildStop,
  buildUser,
  buildVideo,
} from '@/test/builders';

import { buildDispatchDay } from './buildDispatchDay';
import { findCurrentStop } from './findCurrentStop';

const YESTERDAY = '2027-07-09';
const TOMORROW = '2027-07-11';
const EARLIER = '2027-07-10T12:00:00.000Z';

function buildDay(
  { stops = [], users = [buildUser()], videos = [] },
  date = TODAY
) {
  const documents = {
    stops: indexById(stops),
    users: indexById(users),
    videos: indexById(videos),
    bookings: {},
    shifts: {},
  };
  return buildDispatchDay(documents, date, new Date(NOW), 'America/New_York');
}

it.each([
  [1, 'an overdue stop', { date: YESTERDAY }],
  [
    1,
    'an overdue stop that was completed today',
    { date: YESTERDAY, status: 'done', completed_at: NOW },
  ],
  [
    0,
    'a stop completed before local midnight',
    {
      date: YESTERDAY,
      status: 'done',
      completed_at: '2027-07-10T03:00:00.000Z',
    },
  ],
  [0, 'a canceled stop', { status: 'canceled' }],
  [0, 'a stop dated tomorrow', { date: TOMORROW }],
])('counts %i for %s on today', (expectedCount, _, fields) => {
  expect(buildDay({ stops: [buildStop(fields)] }).stops).toHaveLength(
    expectedCount
  );
});

it('does not carry unfinished stops into a future day', () => {
  expect(buildDay({ stops: [buildStop()] }, TOMORROW).stops).toEqual([]);
});

it('limits the pending videos of an earlier day to its stops', () => {
  const stops = [buildStop({ date: YESTERDAY, status: 'done' })];
  const videos = [
    buildVideo(),
    buildVideo({ id: 'video-2', stop_id: 'stop-2' }),
  ];

  expect(buildDay({ stops, videos }, YESTERDAY).pendingVideos).toEqual([
    buildVideo(),
  ]);
});

it.each(['uploaded', 'discarded'])(
  'does not list a video in state %s as pending',
  (state) => {
    expect(buildDay({ videos: [buildVideo({ state })] }).pendingVideos).toEqual(
      []
    );
  }
);

it('lists a deactivated driver only while they have stops', () => {
  const users = [
    buildUser({ active: false }),
    buildUser({ id: 'driver-2', active: false }),
  ];

  expect(
    buildDay({ users, stops: [buildAssignedStop()] }).workloads
  ).toMatchObject([{ driver: { id: 'driver-1' } }]);
});

describe('findCurrentStop', () => {
  const arrivedStop = buildAssignedStop({
    id: 'arrived',
    sequence: 2,
    status: 'arrived',
    arrived_at: EARLIER,
  });

  function findCurrentStopId(stops) {
    return findCurrentStop(buildDay({ stops }).workloads[0], TODAY)?.id;
  }

  it('returns a stop that the driver reached out of order', () => {
    expect(findCurrentStopId([buildAssignedStop(), arrivedStop])).toBe(
      'arrived'
    );
  });

  it('ignores an arrival that precedes the last completion', () => {
    const doneStop = buildAssignedStop({
      id: 'done',
      status: 'done',
      completed_at: NOW,
    });

    expect(
      findCurrentStopId([buildAssignedStop(), arrivedStop, doneStop])
    ).toBe('stop-1');
  });

  it('skips a blocked stop', () => {
    const stops = [
      buildAssignedStop({ blocked_reason: 'other' }),
      buildAssignedStop({ id: 'stop-2', sequence: 2 }),
    ];

    expect(findCurrentStopId(stops)).toBe('stop-2');
  });
});
