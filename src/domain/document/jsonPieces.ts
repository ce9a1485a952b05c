import { memoizeByObject } from '../memoize';
import { hasSameRecords, type Identified } from '../records/recordLists';

/** A prime, so that every character of an id counts in its hash. */
const RECORDS_IN_AVERAGE_RUN = 67;

/** Decided by the id alone, so that adding or deleting a record leaves the other runs as they were. */
const startsRun = memoizeByObject(({ id }: Identified) => {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 31 + id.charCodeAt(at)) % RECORDS_IN_AVERAGE_RUN;
  return hash === 0;
});

type Run = [Identified, ...Identified[]];

function cutIntoRuns(list: readonly Identified[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  for (const record of list) {
    if (run && !startsRun(record)) run.push(record);
    else runs.push((run = [record]));
  }
  return runs;
}

const lastWrittenByFirstRecord = new WeakMap<Identified, { run: Run; text: string }>();

function textOfRun(run: Run): string {
  const last = lastWrittenByFirstRecord.get(run[0]);
  if (last && hasSameRecords(last.run, run)) return last.text;
  const text = JSON.stringify(run).slice(1, -1);
  lastWrittenByFirstRecord.set(run[0], { run, text });
  return text;
}

/** A list's JSON, in pieces of which a change to one record alters only one. The others are not serialized again. */
export const jsonPiecesOfList = memoizeByObject((list: readonly Identified[]): readonly string[] => [
  '[',
  ...cutIntoRuns(list).map((run, at) => (at === 0 ? '' : ',') + textOfRun(run)),
  ']',
]);
