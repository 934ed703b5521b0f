// The Monthly Recap picker and its reel.
import { addRunClip, getSubmitButton, listScenes, readProject, saveAndDecode } from "./reels/steps";
import { completeSignIn, createRun, getVisibleText, tapButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true, timezoneId: "Asia/Seoul" });

// In UTC the first of these is still in February.
const FIRST_RUN = createRun({ startAt: "2026-03-01T06:00:00+09:00" });
const SECOND_RUN = createRun({ startAt: "2026-03-10T06:00:00+09:00" });
const THIRD_RUN = createRun({ startAt: "2026-03-20T06:00:00+09:00" });
const APRIL_RUN = createRun({ startAt: "2026-04-02T06:00:00+09:00" });
const RUNS = [FIRST_RUN, SECOND_RUN, THIRD_RUN, APRIL_RUN];

test("acceptance 8: a month with 1 run that has videos is blocked with an explanation", async ({
  page,
  phone,
}) => {
  await phone.installApp({ runs: RUNS });
  await addRunClip(phone, FIRST_RUN, { offsetS: 600 });
  await addRunClip(phone, FIRST_RUN, { offsetS: 900 });

  await tapButton(page, "Monthly Recap");
  const march = page.getByRole("radio", { name: /^March/ });
  await march.click();

  await expect(march).toContainText("3 runs · 1 with videos");
  await expect(getVisibleText(page, /needs at least 2 runs with videos.*March.* has 1\./)).toBeVisible();
  await expect(getSubmitButton(page)).toBeDisabled();
});

test("a recap resumes after sign-in, with a scene for each filmed run and all of the month's runs", async ({
  page,
  phone,
}) => {
  await phone.installApp({ runs: RUNS });
  await addRunClip(phone, THIRD_RUN, { offsetS: 600, colour: "blue" });
  await addRunClip(phone, FIRST_RUN, { offsetS: 600, colour: "green" });

  await tapButton(page, "Monthly Recap");
  await getSubmitButton(page).click();
  await completeSignIn(page);

  expect(listScenes(await saveAndDecode(page, phone))).toEqual(["green", "blue"]);
  const project = await readProject(phone);
  expect(project).toMatchObject({ type: "recap", month: "2026-03" });
  expect(project.runs.map(({ id }) => id)).toEqual([THIRD_RUN.id, SECOND_RUN.id, FIRST_RUN.id]);
});
