import type { App } from "@/lib/store/app";
import { FakeDisk, type Platform } from "@/testing/fake-disk";
import { Phone, settle, withFakeClock } from "@/testing/phone";
import { rowsOf } from "@/testing/world";

import { SCHEMA_VERSION } from "../../rules/limits";
import { readBackup } from "../backup";
import { ROOT_KEY } from "../disk";
import backupV2 from "../fixtures/backup-v2.json";
import recordsV1 from "../fixtures/storage-v1-records.json";
import storageV1 from "../fixtures/storage-v1.json";
import storageV2 from "../fixtures/storage-v2.json";

withFakeClock();

function phoneWith(platform: Platform, values: Record<string, string>) {
  const phone = new Phone(platform);
  phone.disk = new FakeDisk(platform, Object.entries(values));
  return phone;
}

const contentsOf = (app: App) => ({
  ...rowsOf(app.ledger.data()),
  settings: app.ledger.data().settings,
  draft: app.capture.text(),
});

test("the version 1 snapshot opens whole, and the time moved that day starts the day after", async () => {
  const settings = { ...recordsV1.settings, schemaVersion: SCHEMA_VERSION };
  const meds = recordsV1.meds.map(({ editedDay, ...med }) =>
    editedDay ? { ...med, slots: [{ time: "15:00", after: "2027-01-06T23:59" }] } : med,
  );
  expect(contentsOf(await phoneWith("android", storageV1).start())).toMatchObject({
    ...recordsV1,
    settings,
    meds,
  });
});

test("the version 2 snapshot and backup open whole", async () => {
  const { schemaVersion: _, exportedAt: __, settings, ...contents } = backupV2;
  const app = await phoneWith("android", storageV2).start();
  expect(contentsOf(app)).toMatchObject({ ...contents, settings });
  expect(app.ledger.data().settings.damage).toBeUndefined();
  expect(app.drafts.state.getState().fields).toMatchObject({
    "spark/spark-4": "Call the landlord about",
    "keepers/new/": { values: { title: "Descale the" } },
  });
  expect(readBackup(new TextEncoder().encode(JSON.stringify(backupV2)))).toMatchObject(contents);
});

test.each<Platform>(["android", "ios", "web"])(
  "on %s an upgrade is all or nothing, whichever write fails or is the last",
  async (platform) => {
    async function upgrade(fault?: FakeDisk["fault"]) {
      const phone = phoneWith(platform, storageV1);
      const app = await phone.start();
      phone.disk.reset(fault);
      void app.chooseLanguage("en");
      void app.drafts.flush().catch(() => {});
      await settle();
      const { writes } = phone.disk;
      phone.disk.reset();
      return {
        writes,
        root: phone.disk.values.get(ROOT_KEY),
        found: contentsOf(await phone.start()),
      };
    }
    const whole = await upgrade();
    expect(whole.root).toContain(`"schemaVersion":${SCHEMA_VERSION}`);
    for (let nth = 1; nth <= whole.writes; nth++) {
      for (const fault of ["fail", "kill"] as const) {
        const { root, found } = await upgrade((write) => (write === nth ? fault : undefined));
        expect([storageV1[ROOT_KEY], whole.root]).toContain(root);
        expect(found).toEqual(whole.found);
      }
    }
  },
);
