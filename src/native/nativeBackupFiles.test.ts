import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createNativeBackupFiles } from './nativeBackupFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const BACKUP = { name: 'backup.json', text: '{"name":"Zürich"}' };
const CANCELLATION_ERROR = Object.assign(new Error('Cancelled by the user'), {
  code: Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED',
});

// jest-expo backs File and Directory with expo-file-system's own in-memory mock.
const pickDirectoryAsync = jest.spyOn(Directory, 'pickDirectoryAsync');
const pickFileAsync: jest.SpyInstance = jest.spyOn(File, 'pickFileAsync');
const backupFiles = createNativeBackupFiles();
const userFile = new File(Paths.document, BACKUP.name);

beforeEach(() => {
  if (userFile.exists) userFile.delete();
  pickDirectoryAsync.mockResolvedValue(Paths.document);
  pickFileAsync.mockResolvedValue({ result: userFile, canceled: false });
});

describe('shareFile', () => {
  const getFirstSharedFile = () => new File(jest.mocked(shareAsync).mock.calls[0][0]);

  it('keeps the shared file readable after the sheet closes', async () => {
    await backupFiles.shareFile(BACKUP);

    expect(await getFirstSharedFile().text()).toBe(BACKUP.text);
  });

  it('deletes the previously shared file', async () => {
    await backupFiles.shareFile(BACKUP);

    await backupFiles.shareFile({ ...BACKUP, name: 'second.json' });

    expect(getFirstSharedFile().exists).toBe(false);
  });
});

describe('saveFile', () => {
  it('writes into the picked directory', async () => {
    expect(await backupFiles.saveFile(BACKUP)).toBe('saved');
    expect(await userFile.text()).toBe(BACKUP.text);
  });

  it('reports a cancelled picker', async () => {
    pickDirectoryAsync.mockRejectedValueOnce(CANCELLATION_ERROR);

    expect(await backupFiles.saveFile(BACKUP)).toBe('cancelled');
  });

  it('rejects when the picker fails', async () => {
    pickDirectoryAsync.mockRejectedValueOnce(new Error('No view controller'));

    await expect(backupFiles.saveFile(BACKUP)).rejects.toThrow('No view controller');
  });

  it('does not delete an existing file when createFile fails', async () => {
    userFile.write('earlier backup');
    const directory = new Directory(Paths.document);
    jest.spyOn(directory, 'createFile').mockImplementationOnce(() => {
      throw new Error('File already exists');
    });
    pickDirectoryAsync.mockResolvedValueOnce(directory);

    await expect(backupFiles.saveFile(BACKUP)).rejects.toThrow('File already exists');
    expect(await userFile.text()).toBe('earlier backup');
  });

  it('leaves no file when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    await expect(backupFiles.saveFile(BACKUP)).rejects.toThrow('No space left');
    expect(userFile.exists).toBe(false);
  });
});

describe('pickFile', () => {
  it('returns the size and a reader of the picked file', async () => {
    userFile.write(BACKUP.text);

    const pickedFile = await backupFiles.pickFile();

    expect(pickedFile?.sizeBytes).toBe(18);
    expect(await pickedFile?.readText()).toBe(BACKUP.text);
  });

  it('returns null for a cancelled picker', async () => {
    pickFileAsync.mockResolvedValueOnce({ result: null, canceled: true });

    expect(await backupFiles.pickFile()).toBeNull();
  });
});
