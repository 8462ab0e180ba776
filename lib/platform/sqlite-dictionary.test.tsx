import { createSqliteDictionary } from "./sqlite-dictionary";

function createDatabase(
  getFirstAsync: () => Promise<unknown> = () => Promise.resolve({ json: "[1]" }),
) {
  const statement = { executeAsync: () => Promise.resolve({ getFirstAsync }) };
  return {
    prepareAsync: jest.fn().mockResolvedValue(statement),
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
  };
}

test("concurrent queries open the database once", async () => {
  const openDatabase = jest.fn().mockResolvedValue(createDatabase());
  const dictionary = createSqliteDictionary(openDatabase);
  await Promise.all([dictionary.selectJson("SELECT 1", {}), dictionary.selectJson("SELECT 2", {})]);
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

test("a failed open is retried by the next query", async () => {
  const dictionary = createSqliteDictionary(
    jest.fn().mockRejectedValueOnce(new Error("No space left")).mockResolvedValue(createDatabase()),
  );
  await expect(dictionary.selectJson("SELECT 1", {})).rejects.toThrow("No space left");
  expect(await dictionary.selectJson("SELECT 1", {})).toBe("[1]");
});

test("a corrupt copy is replaced", async () => {
  const corruptDatabase = createDatabase(() =>
    Promise.reject(new Error("database disk image is malformed")),
  );
  const openDatabase = jest
    .fn()
    .mockResolvedValueOnce(corruptDatabase)
    .mockResolvedValue(createDatabase());
  await createSqliteDictionary(openDatabase).selectJson("SELECT 1", {});
  expect(openDatabase).toHaveBeenLastCalledWith({ forceCopy: true });
});
