import { z } from 'zod';

import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createDocumentRepository } from '../../src/storage/documentRepository';

const STORED_TEXT = '{"version":1,"data":["a"]}';

function createRepository(storedText = STORED_TEXT) {
  const storage = createFakeStorage();
  storage.entries.set('names', storedText);
  const repository = createDocumentRepository(storage, {
    key: 'names',
    version: 1,
    schema: z.array(z.string().min(1)),
    defaultValue: [],
  });
  return { storage, repository, addName: (name: string) => repository.update((names) => [...names, name]) };
}

describe('a document repository', () => {
  it('keeps both of two overlapping updates', async () => {
    const { repository, addName } = createRepository();

    await Promise.all([addName('b'), addName('c')]);

    expect((await repository.load()).value).toEqual(['a', 'b', 'c']);
  });

  it('reports a corrupt value', async () => {
    expect(await createRepository('{"version":1,"da').repository.load()).toEqual({
      value: [],
      readFailure: 'corrupt',
    });
  });

  it('saves beside a corrupt value without changing it', async () => {
    const { storage, repository, addName } = createRepository('{"version":1,"da');

    await addName('b');

    expect(storage.entries.get('names')).toBe('{"version":1,"da');
    expect(await repository.load()).toEqual({ value: ['b'], readFailure: null });
  });

  it('refuses to overwrite a newer version', async () => {
    await expect(createRepository('{"version":2,"data":{}}').addName('b')).rejects.toThrow(
      'readFailure=newer_version',
    );
  });

  it('refuses to write after a failed read', async () => {
    const { storage, addName } = createRepository();
    storage.shouldFailRead = () => true;

    await expect(addName('b')).rejects.toThrow('readFailure=read_failed');
  });

  it('refuses a value that it could not read back', async () => {
    const { storage, addName } = createRepository();

    await expect(addName('')).rejects.toThrow();

    expect(storage.entries.get('names')).toBe(STORED_TEXT);
  });
});
