import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-document-picker');

function stubPickedFile(name, text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.txt');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name }] });
  return copy;
}

test('returns the name, size and bytes of a picked file', async () => {
  stubPickedFile('_chat.txt', 'abc');

  const [file] = (await files.pickExport()).files;

  expect(file).toMatchObject({ name: '_chat.txt', size: 3 });
  expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
});

test('deletes the copy of a picked file on release', async () => {
  const copy = stubPickedFile('_chat.txt', 'abc');

  (await files.pickExport()).release();

  expect(copy.exists).toBe(false);
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickExport()).toBeNull();
});

test('writes an upload part to a file and gives it the type that Android requires', async () => {
  const { part } = await files.createUploadPart('["שלום"]');

  expect(part).toMatchObject({ name: 'messages.json', type: 'application/json' });
  expect(await new File(part.uri).text()).toBe('["שלום"]');
});

test('removes one upload part without affecting another', async () => {
  const firstUpload = await files.createUploadPart('[1]');
  const secondUpload = await files.createUploadPart('[2]');

  firstUpload.remove();

  expect(new File(firstUpload.part.uri).exists).toBe(false);
  expect(new File(secondUpload.part.uri).exists).toBe(true);
});

test('deleteTemporaryFiles deletes upload parts and picked copies', async () => {
  const copy = stubPickedFile('_chat.txt', 'abc');
  const { part } = await files.createUploadPart('[]');

  files.deleteTemporaryFiles();

  expect([copy.exists, new File(part.uri).exists]).toEqual([false, false]);
});

test('removing an upload part that is already deleted does not throw', async () => {
  const { remove } = await files.createUploadPart('[]');
  files.deleteTemporaryFiles();

  expect(remove).not.toThrow();
});

test('deleteTemporaryFiles does not throw when a deletion fails', async () => {
  await files.createUploadPart('[]');
  const deleteSpy = jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('EBUSY');
  });

  expect(files.deleteTemporaryFiles).not.toThrow();
  expect(deleteSpy).toHaveBeenCalled();
});
