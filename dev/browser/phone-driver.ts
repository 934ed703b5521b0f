// Drives the simulated phone from Playwright, for browser tests, benchmarks and screenshots.
import type { Run } from "@kilosnap/core/runs/run";
import type { Settings } from "@kilosnap/mobile/src/store/settings.store";
import type { Page } from "@playwright/test";
import type {} from "../phone/controls";
import type { HealthRunOptions } from "../phone/health-runs";
import type { EntryOptions } from "../phone/library-entries";
import type { PhoneState } from "../phone/phone.store";

interface InstallOptions {
  /** False starts at Onboarding with no permission asked yet. Default: true. */
  isOnboarded?: boolean;
  permissions?: Partial<PhoneState["permissionAnswers"]>;
  /** Stored as if they had been imported. */
  runs?: Run[];
  settings?: Partial<Settings>;
}

export class PhoneDriver {
  constructor(
    private readonly page: Page,
    private readonly gatewayUrl: string,
  ) {}

  /** Opens the app on an empty phone. */
  async installApp({
    isOnboarded = true,
    permissions,
    runs = [],
    settings,
  }: InstallOptions = {}): Promise<void> {
    const phoneState: Partial<PhoneState> = {
      isNew: false,
      permissionAnswers: {
        health: "granted",
        library: "granted",
        notifier: "granted",
        camera: "granted",
        ...permissions,
      },
      promptedPermissions: isOnboarded ? ["health", "library", "notifier"] : [],
    };
    // Any page of the origin gives access to its storage before the app first loads.
    await this.page.goto(`${this.gatewayUrl}/dev/mailbox`);
    await this.writeRecords("settings", { current: { hasCompletedOnboarding: isOnboarded, ...settings } });
    await this.writeRecords("run", Object.fromEntries(runs.map((run) => [run.id, run])));
    await this.page.evaluate(
      (state) => sessionStorage.setItem("initial-phone-state", JSON.stringify(state)),
      phoneState,
    );
    await this.page.goto(this.gatewayUrl);
    await this.waitForStart();
  }

  /** Writes version 1 records of the app's store `name`; the app reads them at its next start. */
  async writeRecords(name: string, recordsById: Record<string, unknown>): Promise<void> {
    const entries = Object.entries(recordsById).map(([id, data]) => ({
      key: `kilosnap:${name}:${id}`,
      value: JSON.stringify({ version: 1, data }),
    }));
    await this.page.evaluate(
      (items) => items.forEach(({ key, value }) => localStorage.setItem(key, value)),
      entries,
    );
  }

  async readRecords<Data>(name: string): Promise<Data[]> {
    const entries = await this.page.evaluate(() => Object.entries<string>(localStorage));
    return entries
      .filter(([key]) => key.startsWith(`kilosnap:${name}:`))
      .map(([, value]) => (JSON.parse(value) as { data: Data }).data);
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForStart();
  }

  getState(): Promise<PhoneState> {
    return this.page.evaluate(() => window.phone.getPhoneState());
  }

  updateState(changes: Partial<PhoneState>): Promise<void> {
    return this.page.evaluate((state) => window.phone.updatePhoneState(state), changes);
  }

  loadSamples(): Promise<void> {
    return this.page.evaluate(() => window.phone.loadSamples());
  }

  addHealthRun(options: HealthRunOptions): Promise<void> {
    return this.page.evaluate((run) => window.phone.addHealthRun(run), options);
  }

  /** Resolves to the library asset's id. */
  addMedia(content: Buffer, mimeType: string, options: EntryOptions): Promise<string> {
    const dataUrl = `data:${mimeType};base64,${content.toString("base64")}`;
    return this.page.evaluate(
      async ([url, entryOptions]) =>
        window.phone.addLibraryEntry(await window.phone.fetchBlob(url), entryOptions),
      [dataUrl, options] as const,
    );
  }

  deleteMedia(assetId: string): Promise<void> {
    return this.page.evaluate((id) => window.phone.deleteLibraryEntry(id), assetId);
  }

  /** What the app has saved to Photos, oldest first. */
  async readSavedFiles(): Promise<Buffer[]> {
    const savedEntries = (await this.getState()).libraryEntries.filter((entry) => entry.isSavedByApp);
    return Promise.all(savedEntries.map(({ blobKey }) => this.readBlob(blobKey)));
  }

  async readSharedFiles(): Promise<Buffer[]> {
    return Promise.all((await this.getState()).sharedFiles.map(({ blobKey }) => this.readBlob(blobKey)));
  }

  /** Blob keys of the app's own files. */
  listAppFiles(): Promise<string[]> {
    return this.page.evaluate(() => window.phone.listBlobKeys("documents/"));
  }

  async readBlob(blobKey: string): Promise<Buffer> {
    const dataUrl = await this.page.evaluate((key) => {
      const reader = new FileReader();
      reader.readAsDataURL(window.phone.getBlob(key));
      return new Promise<string>((resolve) =>
        reader.addEventListener("load", () => resolve(String(reader.result))),
      );
    }, blobKey);
    return Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64");
  }

  runBackgroundTask(): Promise<void> {
    return this.page.evaluate(() => window.phone.runBackgroundTask());
  }

  tapNotification(id: string): Promise<void> {
    return this.page.evaluate((notificationId) => window.phone.tapNotification(notificationId), id);
  }

  async launchFromNotification(id: string): Promise<void> {
    const reload = this.page.waitForEvent("load");
    await this.page.evaluate((notificationId) => void window.phone.tapNotification(notificationId, true), id);
    await reload;
    await this.waitForStart();
  }

  private async waitForStart(): Promise<void> {
    // The app draws its first button once its fonts and stores have loaded.
    await this.page.locator('[role="button"]').first().waitFor({ state: "attached" });
  }
}
