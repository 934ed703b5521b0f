// Which video stands for each run in a Monthly Recap.
import { expect, test } from "vitest";
import { listRecapScenes } from "../../src/reels/recap-scenes";

const MORNING_RUN = { startAt: "2027-01-03T07:00:00+09:00", endAt: "2027-01-03T07:30:00+09:00" };
const COOL_DOWN_RUN = { startAt: "2027-01-03T07:30:00+09:00", endAt: "2027-01-03T07:40:00+09:00" };

function createVideo(time: string, durationS = 5) {
  return { capturedAtMs: Date.parse(`2027-01-03T${time}+09:00`), durationMs: durationS * 1000 };
}

test("takes the longest video of a run that is within the clip limit", () => {
  const videos = [createVideo("07:05:00", 4), createVideo("07:10:00", 12), createVideo("07:15:00", 75)];
  expect(listRecapScenes([MORNING_RUN], videos)).toEqual([{ run: MORNING_RUN, video: videos[1] }]);
});

test("ignores videos filmed before or after the run", () => {
  expect(listRecapScenes([MORNING_RUN], [createVideo("06:55:00"), createVideo("07:35:00")])).toEqual([]);
});

test("accepts a finish-line video that is stamped at its end", () => {
  expect(listRecapScenes([MORNING_RUN], [createVideo("07:30:10", 20)])).toHaveLength(1);
});

test("gives a video that spans two runs to only one of them", () => {
  expect(listRecapScenes([MORNING_RUN, COOL_DOWN_RUN], [createVideo("07:29:58")])).toHaveLength(1);
});

test("orders the scenes from the oldest run", () => {
  const scenes = listRecapScenes(
    [COOL_DOWN_RUN, MORNING_RUN],
    [createVideo("07:35:00"), createVideo("07:05:00")],
  );
  expect(scenes.map(({ run }) => run)).toEqual([MORNING_RUN, COOL_DOWN_RUN]);
});
