import '../support/nativeModules';
import {unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {NativeModules} from 'react-native';
import {phoneFiles} from '../../../src/native/files';

const picker = NativeModules.RNDocumentPicker;
const cancellation = Object.assign(new Error('Cancelled'), {code: 'OPERATION_CANCELED'});
const archive = {
  name: 'export.zip',
  mimeType: 'application/zip',
  bytes: Uint8Array.of(80, 75, 0, 255),
};

test('a picked file is uploaded from its local copy', async () => {
  picker.pick.mockResolvedValue([{uri: 'content://downloads/1', name: 'diary.csv', type: null}]);
  picker.keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///diary.csv'}]);
  expect(await phoneFiles.pickFile()).toEqual({
    name: 'diary.csv',
    formPart: {uri: 'file:///diary.csv', name: 'diary.csv', type: 'application/octet-stream'},
  });
});

test('a cancelled pick resolves to null', async () => {
  picker.pick.mockRejectedValue(cancellation);
  expect(await phoneFiles.pickFile()).toBeNull();
});

test('a save passes the exact bytes to the system dialog', async () => {
  picker.writeDocuments.mockResolvedValue([{uri: 'file:///export.zip', error: null}]);
  expect(await phoneFiles.saveFile(archive)).toBe(true);
  expect(writeFile).toHaveBeenCalledWith('/app data/caches/export.zip', 'UEsA/w==', 'base64');
  expect(picker.writeDocuments).toHaveBeenCalledWith(
    expect.objectContaining({sourceUris: ['file:///app%20data/caches/export.zip']}),
  );
});

test('a cancelled save resolves to false and leaves no copy', async () => {
  picker.writeDocuments.mockRejectedValue(cancellation);
  expect(await phoneFiles.saveFile(archive)).toBe(false);
  expect(unlink).toHaveBeenCalledWith('/app data/caches/export.zip');
});

test('a save that the system could not write rejects', async () => {
  picker.writeDocuments.mockResolvedValue([{uri: 'file:///export.zip', error: 'Disk full'}]);
  await expect(phoneFiles.saveFile(archive)).rejects.toThrow('Disk full');
});
