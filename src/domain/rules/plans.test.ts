import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { apply, filled, NOW, planFields } from '../../../tests/support/homes';
import { deleteRecords } from '../records/links';
import { NEW_HOME } from '../records/snapshot';
import { dayOf, dayWithEveryTime, momentOf, shiftMonth, timeOf, weeksOf } from '../text/dates';
import { usesOf } from './categories';
import { percentOf, reorderTasks, resetChecklist, updateTask } from './checklists';
import { isOverdue, markPlanDone, reopenPlan, savePlan, tasksOfPlan, upcomingPlans } from './plans';

const withPlan = (fields, tasks = []) => apply(NEW_HOME, savePlan('p', filled(planFields(fields)), tasks));

describe.each([
  ['Pacific/Honolulu', 600],
  ['Asia/Seoul', -540],
  ['America/New_York', 300],
  ['America/Santiago', 180],
])('in %s', (zone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date(2027, 0, 1).getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => vi.unstubAllEnvs());

  it('keeps the date of a plan that goes through the picker and is saved three times', () => {
    let home = withPlan({ date: '2027-03-01' });
    for (let round = 0; round < 3; round++) {
      home = apply(home, savePlan('p', filled(planFields({ date: dayOf(momentOf(home.plans[0].date)) })), []));
    }
    expect(home.plans).toMatchObject([{ date: '2027-03-01' }]);
  });

  it.each([
    ['monthly', '2027-01-31', '2027-02-28'],
    ['monthly', '2028-01-31', '2028-02-29'],
    ['monthly', '2027-12-31', '2028-01-31'],
    ['yearly', '2028-02-29', '2029-02-28'],
    ['weekly', '2027-03-10', '2027-03-17'],
    ['weekly', '2027-11-03', '2027-11-10'],
    ['weekly', '2027-08-29', '2027-09-05'],
  ])('repeats %s from %s on %s', (repeat, date, next) => {
    expect(apply(withPlan({ repeat, date }), markPlanDone('p')).plans[1].date).toBe(next);
  });

  it('lays out months with a clock change', () => {
    expect(weeksOf('2027-03')[0]).toEqual([null, ...[1, 2, 3, 4, 5, 6].map((day) => `2027-03-0${day}`)]);
    expect(['2027-03', '2027-09', '2027-11'].map((month) => weeksOf(month).flat().filter(Boolean).length)).toEqual([
      31, 30, 30,
    ]);
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });

  it.each([
    [2, 14],
    [8, 5],
    [0, 6],
  ])('picks times on a current day that has them all, in month %i', (month, day) => {
    const picked = dayWithEveryTime(new Date(2027, month, day, 12));
    expect(['00:30', '02:30'].map((time) => timeOf(momentOf(picked, time)))).toEqual(['00:30', '02:30']);
    expect([day, day + 1]).toContain(momentOf(picked).getDate());
  });

  it('takes today from the local clock', () => {
    expect([dayOf(new Date(2027, 2, 1, 0, 1)), dayOf(new Date(2027, 2, 1, 23, 59))]).toEqual([
      '2027-03-01',
      '2027-03-01',
    ]);
  });
});

it('makes one next plan, with the tasks copied in order and unticked', () => {
  let home = withPlan({ repeat: 'weekly' }, ['a', 'b']);
  const [a, b] = home.checklistItems;
  home = apply(
    home,
    updateTask(a.id, { done: true }),
    reorderTasks([b.id, a.id]),
    markPlanDone('p'),
    markPlanDone('p'),
  );
  expect(home.plans).toMatchObject([
    { status: 'done', completedAt: NOW },
    { status: 'planned', completedAt: null },
  ]);
  expect(tasksOfPlan(home, home.plans[1].id)).toMatchObject([
    { text: 'b', done: false },
    { text: 'a', done: false },
  ]);
  expect(tasksOfPlan(home, 'p')[1].done).toBe(true);
  expect(tasksOfPlan(apply(home, resetChecklist(a.checklistId)), 'p')[1].done).toBe(false);
});

it('fits a 60-character title to its checklist, and deletes the checklist with the plan', () => {
  const home = withPlan({ title: '🧦'.repeat(60) }, ['a']);
  expect(home.checklists[0].name).toBe('🧦'.repeat(40));
  expect(apply(home, deleteRecords('plans', ['p']))).toEqual(NEW_HOME);
});

it('rounds progress down', () => {
  expect(
    [
      [2, 3],
      [29, 100],
      [199, 200],
    ].map(([done, total]) => percentOf({ done, total })),
  ).toEqual([66, 29, 99]);
});

it('is overdue only before today and while planned', () => {
  const overdue = (date, status) => isOverdue({ date, status }, '2027-01-06');
  expect([overdue('2027-01-05', 'planned'), overdue('2027-01-06', 'planned'), overdue('2027-01-05', 'done')]).toEqual([
    true,
    false,
    false,
  ]);
});

it('lists upcoming plans by date and time', () => {
  const plans = [
    ['2027-02-01', null],
    ['2027-01-09', '18:00'],
    ['2027-01-09', '08:00'],
  ].map(([date, time], id) => ({ id, date, time, status: 'planned' }));
  expect(upcomingPlans(plans).map(({ id }) => id)).toEqual([2, 1, 0]);
});

it('reopens a plan without making a second next one', () => {
  const home = apply(withPlan({ repeat: 'monthly' }), markPlanDone('p'), reopenPlan('p'));
  expect(home.plans[0]).toMatchObject({ status: 'planned', completedAt: null });
  // Version 1.0 gave the next plan a random id.
  const released = { ...home, plans: [home.plans[0], { ...home.plans[1], id: 'other' }] };
  expect([home, released].map((each) => apply(each, markPlanDone('p')).plans.length)).toEqual([2, 2]);
});

it('makes no next plan again after that one was finished and deleted', () => {
  const home = apply(withPlan({ repeat: 'weekly' }), markPlanDone('p'));
  const { id } = home.plans[1];
  const again = apply(home, markPlanDone(id), deleteRecords('plans', [id]), reopenPlan('p'), markPlanDone('p'));
  expect(again.plans.map(({ date }) => date)).toEqual(['2027-01-31', '2027-02-14']);
});

it('skips a template’s tasks that the plan has', () => {
  const home = apply(withPlan({}, ['Wipe']), savePlan('p', filled(planFields()), ['wipe ', 'Sort']));
  expect(home.checklistItems.map(({ text }) => text)).toEqual(['Wipe', 'Sort']);
});

it.each(['weekly', 'monthly', 'yearly'])('refuses to repeat %s past the year 9999', (repeat) =>
  expect(() => apply(withPlan({ repeat, date: '9999-12-30' }), markPlanDone('p'))).toThrow('past the year 9999'),
);

it('does not count a plan’s own checklist among the uses of its category', () => {
  const [{ id }] = NEW_HOME.categories;
  expect(usesOf(withPlan({ categoryId: id }, ['Wipe']), id)).toEqual(['1 plan']);
});
