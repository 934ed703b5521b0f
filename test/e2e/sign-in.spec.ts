import {
  createEmail,
  getButton,
  getVisibleText,
  openTab,
  readSignInCode,
  tapButton,
} from "./support/actions";
import { expect, test } from "./support/fixtures";

test.use({ hasBackend: true });

async function submitEmail(page, phone, typedEmail) {
  await phone.installApp();
  await openTab(page, "Account");
  await tapButton(page, "Sign in");
  await page.getByRole("textbox", { name: "E-mail" }).fill(typedEmail);
  await tapButton(page, "Send code");
}

test("an address with capitals and a code with a space sign in", async ({ page, phone }) => {
  const email = createEmail();
  await submitEmail(page, phone, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(page, email);
  await page.getByRole("textbox", { name: "Code" }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getButton(page, "Sign out")).toBeVisible();
  await expect(getVisibleText(page, email)).toBeVisible();
});

test("a refused code shows an inline error", async ({ page, phone }) => {
  const email = createEmail();
  await submitEmail(page, phone, email);
  const code = await readSignInCode(page, email);
  await page.getByRole("textbox", { name: "Code" }).fill(code === "000000" ? "000001" : "000000");

  await expect(page.getByRole("alert")).toContainText("That code is wrong or has expired");
});

test("a backend that does not answer times out and offers Retry", async ({ page, phone }) => {
  await page.route("**/auth/code", () => undefined, { times: 1 });
  await submitEmail(page, phone, createEmail());
  await expect(page.getByRole("alert")).toContainText("That took too long");
  await tapButton(page, "Retry");

  await expect(page.getByRole("textbox", { name: "Code" })).toBeVisible();
});
