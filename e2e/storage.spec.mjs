import { expect, test } from "@playwright/test";
import { importInNode, importInPage, openBlankPage } from "./support/deviceCode.mjs";

const { STORAGE_CONTRACT } = await importInNode(["../../test/storage/contract"]);

async function openStore(page) {
  await openBlankPage(page);
  await importInPage(page, "store", ["../storage/repository"]);
}

/** Stands for the page's object at a path from `window`: its methods are called there. */
function inPage(page, path) {
  const call = ([names, args]) => {
    const owner = names.slice(0, -1).reduce((object, name) => object[name], window);
    return owner[names.at(-1)](...args);
  };
  return new Proxy(() => {}, {
    get: (_, name) => inPage(page, [...path, name]),
    apply: (_, __, args) => page.evaluate(call, [path, args]),
  });
}

function failNextWrite() {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = () => {
    Storage.prototype.setItem = setItem;
    throw new DOMException("The quota is used up", "QuotaExceededError");
  };
}

test.beforeEach(({ page }) => openStore(page));

for (const [name, run] of STORAGE_CONTRACT) {
  test(name, ({ page }) =>
    run({
      repository: inPage(page, ["store", "repository"]),
      rows: inPage(page, ["localStorage"]),
      failNextWrite: () => page.evaluate(failNextWrite),
      expect,
    }),
  );
}

test("settings and a file's bytes outlive the page", async ({ page }) => {
  const repository = inPage(page, ["store", "repository"]);
  await repository.saveSettings({ gridCells: 9 });
  await repository.files.write("drawings/heron/picture.jpg", Uint8Array.of(0, 255, 7));
  await openStore(page);
  expect(await repository.getSettings()).toMatchObject({ gridCells: 9 });
  expect([...(await repository.files.read("drawings/heron/picture.jpg"))]).toEqual([0, 255, 7]);
});
