import { createMemoryRepository, createMemoryRows } from "../../test/memoryRepository";
import { STORAGE_CONTRACT } from "../../test/storage/contract";

test.each(STORAGE_CONTRACT)("in memory, %s", (_, run) => {
  const rows = createMemoryRows();
  const failNextWrite = () => jest.spyOn(rows, "setItem").mockRejectedValueOnce(new Error("The disk is full"));
  return run({ repository: createMemoryRepository(rows), rows, failNextWrite, expect });
});
