import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';

import { CHECKLIST_TEMPLATES } from '../src/content/checklistTemplates';
import { BLANK_LIST_FORM, listToSave, previewList } from '../src/domain/lists/preview';
import { type Change, NEW_HOME, type Snapshot } from '../src/domain/records/snapshot';
import { saveChecklist, updateTask } from '../src/domain/rules/checklists';
import { addList } from '../src/domain/rules/lists';
import { type PlanFields, savePlan } from '../src/domain/rules/plans';
import { savePost } from '../src/domain/rules/posts';
import { addQuickSearch } from '../src/domain/rules/quickSearches';
import { addStarterSpaces } from '../src/domain/rules/spaces';
import { dayOf } from '../src/domain/text/dates';

const THINGS = {
  'Living room/TV cabinet': 'AA batteries x8; Spare remote; Playing cards; Candles x6',
  'Living room': 'Electric blanket; Photo album x3; Reading lamp',
  'Master bedroom/Dresser': 'Lipstick x2; Hand cream; Eyebrow pencil; Nail clippers; Perfume',
  'Master bedroom': 'Spare pillows x2; Hair dryer',
  'Small room/Desk drawer': 'Scissors; Stapler; Envelopes x20; AAA batteries x4; Passports x2',
  'Kitchen/Baking drawer': 'Rolling pin; Cookie cutters x9; Kitchen scale',
  Kitchen: 'Rice cooker; Cast iron pan; Lunch boxes x3; Thermos',
  Veranda: 'Clothes pegs x30; Watering can; Electric fan',
  Entrance: 'Umbrella x2; Spare keys; Shoe polish; Flashlight',
  Refrigerator: 'Miso paste; Ice packs x4',
  'Storage/Winter box': 'Winter coat; Wool scarf x2; Ski gloves; Snow boots',
  'Storage/Cable bin': 'HDMI cable x3; Battery charger; Extension cord',
  Storage: 'Christmas lights x2; Step ladder; Suitcase',
};

const MEMOS = new Map([
  ['Rice cooker', 'Top shelf, behind the jars'],
  ['Spare remote', 'Takes two AAA batteries'],
  ['Flashlight', 'On the hook by the door. Needs a new battery'],
  ['Winter coat', 'Navy, dry-cleaned in April'],
]);

const created = <T>(fields: T) => ({ from: fields, to: fields });

/** A small lived-in home for screenshots and browser tests, made with the app's own rules. */
export function sampleHome(): Snapshot {
  let home = NEW_HOME;
  const apply = (change: Change) => (home = change(home, { now: new Date().toISOString(), newId: randomUUID }));
  const spaceNamed = (name?: string) => home.spaces.find((space) => space.name === name)?.id ?? '';

  apply(addStarterSpaces);
  for (const [place, things] of Object.entries(THINGS)) {
    const list = listToSave(
      previewList(home, { ...BLANK_LIST_FORM, text: `${place}:\n${things.replaceAll('; ', '\n')}` }),
    );
    const items = list.items.map((item) => ({ ...item, memo: MEMOS.get(item.name) ?? '' }));
    apply(addList({ ...list, items }));
  }

  const plans: [string, number, PlanFields['repeat']][] = [
    ['Refrigerator', -1, 'monthly'],
    ['Storage', 3, 'yearly'],
    ['Kitchen', 9, 'none'],
  ];
  plans.forEach(([space, days, repeat], at) => {
    const { name: title = '', tasks = [] } = CHECKLIST_TEMPLATES[at] ?? {};
    const date = dayOf(addDays(new Date(), days));
    const fields = {
      title,
      spaceId: spaceNamed(space),
      categoryId: null,
      date,
      time: at ? null : '10:30',
      repeat,
      note: '',
    };
    apply(savePlan(randomUUID(), created(fields), tasks));
  });
  for (const { id } of home.checklistItems.slice(0, 3)) apply(updateTask(id, { done: true }));
  apply(
    saveChecklist(randomUUID(), created({ name: 'Sunday reset', categoryId: home.categories[0]?.id ?? null }), [
      'Clear the table',
      'Sort the mail',
      'Put the shoes away',
    ]),
  );
  apply(
    savePost(
      randomUUID(),
      created({ title: 'Our label rule', tag: 'labeling', bodyHtml: '<p>Label <b>two</b> sides of every box.</p>' }),
    ),
  );
  for (const query of ['batteries', 'winter']) apply(addQuickSearch({ query, spaceId: null }));
  return home;
}
