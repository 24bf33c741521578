import { createInstallIdGetter } from "./installId";

function createStorage(storedValue: string | null) {
  return {
    getItem: jest.fn().mockResolvedValue(storedValue),
    setItem: jest.fn().mockResolvedValue(undefined),
  };
}

describe("createInstallIdGetter", () => {
  it("returns the id that secure storage holds", async () => {
    const getInstallId = createInstallIdGetter(createStorage("stored-id"));

    expect(await getInstallId()).toBe("stored-id");
  });

  it("stores the id that it creates", async () => {
    const storage = createStorage(null);

    const installId = await createInstallIdGetter(storage)();

    expect(storage.setItem).toHaveBeenCalledWith("installId", installId);
  });

  it("gives concurrent callers one id", async () => {
    const getInstallId = createInstallIdGetter(createStorage(null));

    const installIds = await Promise.all([getInstallId(), getInstallId(), getInstallId()]);

    expect(new Set(installIds).size).toBe(1);
  });

  it("reads again after a read error, in place of creating an id", async () => {
    const storage = createStorage("stored-id");
    storage.getItem.mockRejectedValueOnce(new Error("Keychain is locked."));
    const getInstallId = createInstallIdGetter(storage);
    await Promise.allSettled([getInstallId()]);

    expect(await getInstallId()).toBe("stored-id");
  });

  it("rejects when a new id cannot be stored", async () => {
    const storage = createStorage(null);
    storage.setItem.mockRejectedValue(new Error("Keychain is locked."));

    await expect(createInstallIdGetter(storage)()).rejects.toThrow("Keychain is locked.");
  });
});
