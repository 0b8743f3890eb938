import * as v from "valibot";

import { createFakeStorage } from "@dev/fakes/createFakeStorage";

import { createRecordCollection } from "./createRecordCollection";

const VERSION_2_FORMAT = {
  schema: v.object({ id: v.string(), name: v.string() }),
  firstVersion: 1,
  migrations: [({ id, title }) => ({ id, name: title })],
};
const VERSION_1_TEXT = '{"version":1,"data":{"id":"a","title":"Oak"}}';

function setUpCollection(entries) {
  const storage = createFakeStorage(entries);
  return { storage, collection: createRecordCollection(storage, "items/", VERSION_2_FORMAT) };
}

test("readAllRecords migrates an older record", async () => {
  const { collection } = setUpCollection({ "items/a": VERSION_1_TEXT });

  expect((await collection.readAllRecords()).records).toEqual([{ id: "a", name: "Oak" }]);
});

test("readAllRecords leaves the stored text of a migrated record unchanged", async () => {
  const { collection, storage } = setUpCollection({ "items/a": VERSION_1_TEXT });

  await collection.readAllRecords();

  expect(storage.entries.get("items/a")).toBe(VERSION_1_TEXT);
});

test("readAllRecords counts unreadable records and returns the others", async () => {
  const { collection } = setUpCollection({ "items/a": VERSION_1_TEXT, "items/b": "{", "items/c": '{"version":3}' });

  expect(await collection.readAllRecords()).toEqual({
    records: [{ id: "a", name: "Oak" }],
    invalidRecordCount: 1,
    newerVersionRecordCount: 1,
  });
});

test("readAllRecords ignores keys with another prefix", async () => {
  const { collection } = setUpCollection({ "others/a": VERSION_1_TEXT });

  expect((await collection.readAllRecords()).records).toEqual([]);
});

test("deleteRecord removes only the record with that id", async () => {
  const { collection } = setUpCollection({ "items/a": VERSION_1_TEXT });
  await collection.writeRecords([{ id: "b", name: "Creek" }]);

  await collection.deleteRecord("a");

  expect((await collection.readAllRecords()).records).toEqual([{ id: "b", name: "Creek" }]);
});

test("readAllRecords does not count a listed key that has no value", async () => {
  const { collection, storage } = setUpCollection({});
  storage.getAllKeys = async () => ["items/a"];

  expect((await collection.readAllRecords()).invalidRecordCount).toBe(0);
});
